import { expect, it, onTestFinished } from 'vitest';

import { openSource } from '../openSource';
import { describeEachDriver } from '../testing/describeEachDriver';
import { openScriptedSource } from '../testing/openScriptedSource';
import { startTcpProxy } from '../testing/startTcpProxy';
import { createTestDatabase } from '../testing/testDatabases';

const ITEMS_SCRIPT = `create table items (id integer primary key, name varchar(50));
  insert into items values (1, 'Bolt')`;
const UNAVAILABLE = { code: 'source_unavailable' };

describeEachDriver(
  'An outage',
  ({ engine, getSourceText }) => {
    async function openProxiedItems() {
      const database = await createTestDatabase(engine);
      const proxy = await startTcpProxy(database.sourceText);
      const sourceText = getSourceText({ engine, sourceText: proxy.url });
      const { getClient } = await openScriptedSource(database, ITEMS_SCRIPT, sourceText);
      return { database, proxy, sourceText, items: getClient('items') };
    }

    it('ends without a restart', async () => {
      const { proxy, items } = await openProxiedItems();
      proxy.setState('down');
      await expect(items.readRows()).rejects.toMatchObject(UNAVAILABLE);
      await expect(items.deleteRow('1')).rejects.toMatchObject(UNAVAILABLE);
      proxy.setState('up');
      expect(await items.readKeys()).toEqual(['1']);
    });

    it('may be in progress when the source is opened', async () => {
      const { proxy, sourceText } = await openProxiedItems();
      proxy.setState('down');
      const source = await openSource(sourceText);
      onTestFinished(() => source.close());
      await expect(source.listTables()).rejects.toMatchObject(UNAVAILABLE);
      proxy.setState('up');
      expect(await source.listTables()).toHaveLength(1);
    });

    it('before COMMIT rejects the transaction and stores nothing', async () => {
      const { database, proxy, items } = await openProxiedItems();
      const writing = items.source.runTransaction(async (transaction) => {
        await transaction.updateRow(items.selection, ['1'], { name: 'Nut' });
        proxy.setState('down');
      });
      await expect(writing).rejects.toMatchObject(UNAVAILABLE);
      expect(await database.query('select name from items')).toEqual([{ name: 'Bolt' }]);
    });

    it('that drops packets silently ends a read by its timeout', async () => {
      const { proxy, items } = await openProxiedItems();
      proxy.setState('silent');
      await expect(items.readRows()).rejects.toMatchObject(UNAVAILABLE);
    });

    it('from a refused login is reported without the password', async () => {
      const { database } = await openProxiedItems();
      const url = Object.assign(new URL(database.sourceText), {
        username: 'absent',
        password: 'hunter2',
      });
      const source = await openSource(getSourceText({ engine, sourceText: url.href }));
      onTestFinished(() => source.close());
      const error = await source.listTables().catch((cause) => cause);
      expect(error).toMatchObject({
        ...UNAVAILABLE,
        message: expect.stringMatching(/^.*absent.*$/),
      });
      expect(error.message).not.toContain('hunter2');
    });
  },
  { engines: ['postgres', 'mysql'] },
);
