import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openSqliteSource } from '@rowpad/connector/sources/sqlite/openSqliteSource';
import type { Source } from '@rowpad/connector/sources/Source';

import { ConnectorProcess } from './ConnectorProcess';
import { OfficeDatabase } from './OfficeDatabase';
import { PromiseViolation } from './Oracle';
import { Schedule, type EventCounts } from './Schedule';
import type { SimulatedDevice } from './SimulatedDevice';

const SETUP_SEED = -1;

interface Violation {
  seed: number;
  kind: PromiseViolation['kind'];
  message: string;
}

interface SimulationOptions {
  firstSeed: number;
  scheduleCount: number;
  /** The run ends at this many violations. */
  maxViolationCount?: number;
  onScheduleEnd?(violation: Violation | undefined): void;
  /** These two let a test take a safeguard away. */
  wrapSource?(source: Source): Source;
  beforeConnectorStart?(dataDirectory: string): void;
}

interface SimulationResult {
  violations: Violation[];
  eventCounts: EventCounts;
}

/** Pairs three devices and lets them view every order. Each schedule starts from their storage. */
async function prepareDevices(schedule: Schedule): Promise<SimulatedDevice[]> {
  const devices = schedule.users.map(({ device }) => device);
  for (const device of devices) {
    const engine = await device.launch();
    const address = { host: 'simulation', port: 80 };
    void engine.pairConnection({ address, code: '', deviceName: device.name });
    await schedule.deliverAllPackets();
    const { session } = device;
    void session
      .createRecordListQuery({ formId: 'orders', search: '', isDescending: false })
      .refresh();
    for (const key of ['1', '2']) void session.createRecordQuery('orders', key).refresh();
    await schedule.deliverAllPackets();
    device.kill();
  }
  return devices;
}

function copyStorage(schedule: Schedule, preparedDevices: SimulatedDevice[]): void {
  for (const [index, { device }] of schedule.users.entries()) {
    for (const name of ['storage', 'secureStorage'] as const) {
      const { items } = device.services[name];
      preparedDevices[index]?.services[name].items.forEach((value, key) => items.set(key, value));
    }
  }
}

async function runSchedules(
  options: SimulationOptions,
  database: OfficeDatabase,
  connector: ConnectorProcess,
) {
  const { firstSeed, scheduleCount, maxViolationCount = Infinity } = options;
  const result: SimulationResult = { violations: [], eventCounts: {} };
  const preparedDevices = await prepareDevices(new Schedule(SETUP_SEED, database, connector, {}));
  for (let seed = firstSeed; seed < firstSeed + scheduleCount; seed += 1) {
    const schedule = new Schedule(seed, database, connector, result.eventCounts);
    copyStorage(schedule, preparedDevices);
    try {
      await schedule.run();
    } catch (error) {
      if (!(error instanceof PromiseViolation))
        throw new Error(`seed ${seed} failed`, { cause: error });
      result.violations.push({ seed, kind: error.kind, message: error.message });
    }
    options.onScheduleEnd?.(result.violations.find((violation) => violation.seed === seed));
    if (result.violations.length >= maxViolationCount) break;
  }
  return result;
}

/** Runs the app's sync code against the real connector and a SQLite file. */
export async function runSimulation(options: SimulationOptions): Promise<SimulationResult> {
  const directory = mkdtempSync(join(tmpdir(), 'rowpad-simulation-'));
  const dataDirectory = join(directory, 'connector');
  mkdirSync(dataDirectory);
  const database = new OfficeDatabase(join(directory, 'office.sqlite'));
  const source = await openSqliteSource(database.path);
  const connector = new ConnectorProcess(
    dataDirectory,
    options.wrapSource?.(source) ?? source,
    () => options.beforeConnectorStart?.(dataDirectory),
  );
  try {
    return await runSchedules(options, database, connector);
  } finally {
    await connector.stop();
    await source.close();
    database.close();
    rmSync(directory, { recursive: true, force: true });
  }
}
