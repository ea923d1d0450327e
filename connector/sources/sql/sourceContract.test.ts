import { createSqlHarness } from '../testing/createSqlHarness';
import { describeEachDriver } from '../testing/describeEachDriver';
import { describeSourceContract } from '../testing/describeSourceContract';

describeEachDriver('Source contract', (driver) => describeSourceContract(createSqlHarness(driver)));
