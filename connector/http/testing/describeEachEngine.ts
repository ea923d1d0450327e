import { describe } from 'vitest';

/** Defines a suite once for SQLite and once for PostgreSQL. */
export function describeEachEngine(title, defineSuite) {
  describe(`${title} on SQLite`, () => defineSuite('sqlite'));
  describe.skipIf(!process.env.TEST_POSTGRES_URL)(
    `${title} on PostgreSQL (TEST_POSTGRES_URL)`,
    () => defineSuite('postgres'),
  );
}
