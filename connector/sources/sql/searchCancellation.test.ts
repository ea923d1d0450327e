import { describe, expect, it } from 'vitest';

import { openScriptedSource } from '../testing/openScriptedSource';
import { createTestDatabase } from '../testing/testDatabases';

const SEARCH_COUNT = 20;

describe.each([
  {
    engine: 'postgres',
    variable: 'TEST_POSTGRES_URL',
    slowText: "'x' || pg_sleep(600)",
    sleepingQuery:
      "select 1 from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'",
  },
  {
    engine: 'mysql',
    variable: 'TEST_MYSQL_URL',
    slowText: "concat('x', sleep(600))",
    sleepingQuery:
      "select 1 from information_schema.processlist where db = database() and state = 'User sleep'",
  },
])('Slow searches', ({ engine, variable, slowText, sleepingQuery }) => {
  describe.skipIf(!process.env[variable])(`on ${engine} (${variable})`, () => {
    async function startSlowSearches() {
      const { database, source, getClient } = await openScriptedSource(
        await createTestDatabase(engine),
        `create table items (id integer primary key); insert into items values (1);
         create view slow_items as select id, ${slowText} as name from items`,
      );
      const { selection } = getClient('slow_items', ['id']);
      const query = { search: { text: 'nut', columns: ['name'] }, limit: 1 };
      const controllers = Array.from({ length: SEARCH_COUNT }, () => new AbortController());
      const searches = Promise.allSettled(
        controllers.map(({ signal }) => source.readRows(selection, query, signal)),
      );
      const pollSleepingCount = () =>
        expect.poll(async () => (await database.query(sleepingQuery)).length, { timeout: 30_000 });
      await pollSleepingCount().toBeGreaterThan(0);
      function abortSearches() {
        for (const controller of controllers) controller.abort();
        return searches;
      }
      return { items: getClient('items'), abortSearches, pollSleepingCount };
    }

    it('do not delay reads or writes', async () => {
      const { items, abortSearches } = await startSlowSearches();
      await items.insertRow({ id: '2' });
      expect(await items.readKeys()).toEqual(['1', '2']);
      await abortSearches();
    });

    it('are cancelled on the server by their signal', async () => {
      const { abortSearches, pollSleepingCount } = await startSlowSearches();
      const results = await abortSearches();
      expect(results.filter((result) => result.status === 'rejected')).toHaveLength(SEARCH_COUNT);
      await pollSleepingCount().toBe(0);
    });
  });
});
