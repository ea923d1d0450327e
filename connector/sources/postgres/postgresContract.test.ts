import { describe } from 'vitest';

import { createSqlHarness } from '../testing/createSqlHarness';
import { describeSourceContract } from '../testing/describeSourceContract';

describe.skipIf(!process.env.TEST_POSTGRES_URL)(
  'PostgreSQL source contract (TEST_POSTGRES_URL)',
  () => describeSourceContract(createSqlHarness('postgres')),
);
