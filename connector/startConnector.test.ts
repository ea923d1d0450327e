import { writeFileSync } from 'node:fs';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createInstallation } from './cli/testing/createInstallation';
import { WAIT_OPTIONS } from './cli/testing/startProcess';
import { startTcpProxy } from './sources/testing/startTcpProxy';
import { createTestDatabase } from './sources/testing/testDatabases';

async function startWithForms() {
  const installation = await createInstallation();
  await installation.runCli('forms', 'generate', '--all');
  const server = await installation.startServer();
  const device = await server.pairDevice();
  const readFormNames = async () =>
    (await device.sendRequest('/forms')).body.forms.map(({ name }) => name);
  return { ...installation, ...server, device, readFormNames };
}

it('serves the form of a new table as soon as it is generated', async () => {
  const { database, runCli, device } = await startWithForms();
  await database.execute(
    'create table sites (id integer primary key); insert into sites values (7)',
  );
  await runCli('forms', 'generate', '--table', 'sites');
  expect((await device.sendRequest('/records?form=sites')).body.records).toHaveLength(1);
});

it('stops serving a form as soon as it is removed', async () => {
  const { runCli, device } = await startWithForms();
  await runCli('forms', 'remove', 'customers');
  expect((await device.sendRequest('/records?form=customers')).status).toBe(404);
});

it('publishes a form file that is edited in place', async () => {
  const { editFormFile, readFormNames } = await startWithForms();
  editFormFile('customers.json', { name: 'Clients' });
  await expect.poll(readFormNames, WAIT_OPTIONS).toContain('Clients');
});

it('logs a broken form file and keeps serving every form', async () => {
  const { getFormPath, logMessages, readFormNames } = await startWithForms();
  writeFileSync(getFormPath('order_lines.json'), '{');
  await expect.poll(() => logMessages.join(), WAIT_OPTIONS).toContain('is not valid JSON');
  expect(await readFormNames()).toEqual(['Customers', 'Order lines', 'Orders']);
});

it('refuses a second server on one data directory', async () => {
  const { startServer } = await startWithForms();
  await expect(startServer()).rejects.toThrow('Another connector is already serving');
});

describe.skipIf(!process.env.TEST_POSTGRES_URL)('a database outage (TEST_POSTGRES_URL)', () => {
  async function startDuringOutage() {
    const database = await createTestDatabase('postgres');
    onTestFinished(() => database.drop());
    await database.execute('create table sites (id serial primary key, name varchar(9))');
    const proxy = await startTcpProxy(database.sourceText);
    const installation = await createInstallation({ database: { sourceText: proxy.url } });
    await installation.runCli('forms', 'generate', '--all');
    proxy.setState('down');
    const device = await (await installation.startServer()).pairDevice();
    return { ...installation, device, endOutage: () => proxy.setState('up') };
  }

  it('serves the completed forms while it lasts', async () => {
    const { device } = await startDuringOutage();
    const { forms } = (await device.sendRequest('/forms')).body;
    expect(forms[0].controls[1]).toMatchObject({ field: 'name', maxLength: 9 });
  });

  it('lists the forms while it lasts', async () => {
    const { runCli } = await startDuringOutage();
    expect((await runCli('forms', 'list')).output).toContain('sites.json');
  });

  it('serves records once it ends, without a restart', async () => {
    const { device, endOutage } = await startDuringOutage();
    const readStatus = async () => (await device.sendRequest('/records?form=sites')).status;
    expect(await readStatus()).toBe(503);
    endOutage();
    await expect.poll(readStatus, WAIT_OPTIONS).toBe(200);
  });
});
