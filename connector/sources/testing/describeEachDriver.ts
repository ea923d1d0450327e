import { describe } from 'vitest';

import { getOdbcSourceText, ODBC_DRIVER_VARIABLES } from './getOdbcSourceText';
import type { Engine } from './testDatabases';

const SERVER_VARIABLES = { sqlite: [], postgres: ['TEST_POSTGRES_URL'], mysql: ['TEST_MYSQL_URL'] };

export interface TestDriver {
  engine: Engine;
  getSourceText(database: { engine: Engine; sourceText: string }): string;
}

/** Declares a suite for each of `engines`, through its own driver and through ODBC. */
export function describeEachDriver(
  title: string,
  declareTests: (driver: TestDriver) => void,
  { engines = ['sqlite', 'postgres', 'mysql'], extraVariables = [] } = {},
): void {
  for (const engine of engines) {
    for (const isOdbc of [false, true]) {
      const odbcVariables = isOdbc ? [ODBC_DRIVER_VARIABLES[engine]] : [];
      const variables = [...SERVER_VARIABLES[engine], ...odbcVariables, ...extraVariables];
      const suffix = variables.length > 0 ? ` (${variables.join(', ')})` : '';
      const getSourceText = isOdbc ? getOdbcSourceText : ({ sourceText }) => sourceText;
      describe.skipIf(variables.some((name) => !process.env[name]))(
        `${title} on ${engine}${isOdbc ? ' through ODBC' : ''}${suffix}`,
        () => declareTests({ engine, getSourceText }),
      );
    }
  }
}
