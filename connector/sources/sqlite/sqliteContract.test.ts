import { describe } from 'vitest';

import { createSqlHarness } from '../testing/createSqlHarness';
import { describeSourceContract } from '../testing/describeSourceContract';

describe('SQLite source contract', () => describeSourceContract(createSqlHarness('sqlite')));
