import { parseArgs } from 'node:util';

import { z } from 'zod';

import { runSimulation } from './runSimulation';

const PROGRESS_INTERVAL = 100;
const MAX_VIOLATION_COUNT = 20;

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'first-seed': { type: 'string', default: '1' },
      count: { type: 'string', default: '10000' },
    },
  });
  const positiveInteger = z.coerce.number().int().positive();
  const firstSeed = positiveInteger.parse(values['first-seed']);
  let finishedCount = 0;
  const { violations, eventCounts } = await runSimulation({
    firstSeed,
    scheduleCount: positiveInteger.parse(values.count),
    maxViolationCount: MAX_VIOLATION_COUNT,
    onScheduleEnd(violation) {
      if (violation) console.log(`seed ${violation.seed}: ${violation.message}`);
      finishedCount += 1;
      if (finishedCount % PROGRESS_INTERVAL === 0) console.log(`${finishedCount} schedules run`);
    },
  });
  console.table(eventCounts);

  console.log(`${finishedCount} schedules from seed ${firstSeed}: ${violations.length} violations`);
  process.exitCode = violations.length > 0 ? 1 : 0;
}

void main();
