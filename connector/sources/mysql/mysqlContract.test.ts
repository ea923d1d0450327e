import { describe } from 'vitest';

import { createSqlHarness } from '../testing/createSqlHarness';
import { describeSourceContract } from '../testing/describeSourceContract';

describe.skipIf(!process.env.TEST_MYSQL_URL)('MySQL source contract (TEST_MYSQL_URL)', () =>
  describeSourceContract(createSqlHarness('mysql')),
);
