import { mkdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { expect, it } from 'vitest';

import { createRecordingTerminal } from '../cli/testing/createInstallation';
import { verifyLicence } from '../licence/licenceFile';
import { createTemporaryDirectory } from '../testing/createTemporaryDirectory';
import { runLicenceTool } from './runLicenceTool';

function createVendorDirectory() {
  const directory = createTemporaryDirectory();
  const repositoryDirectory = join(directory, 'repository');
  mkdirSync(repositoryDirectory);
  const vendorKeyPath = join(repositoryDirectory, 'vendorKey.json');

  async function runTool(command) {
    const { terminal, recording } = createRecordingTerminal();
    const resolvePath = (path) => resolve(directory, path);
    const context = { terminal, repositoryDirectory, vendorKeyPath, resolvePath };
    await runLicenceTool(command.split(' '), context);
    return recording.errorOutput;
  }
  return { runTool, readFile: (path) => readFileSync(join(directory, path), 'utf8') };
}

const ISSUE_OPTIONS = '--licensee Acme --edition desktop --device-limit 5 --output acme.licence';

it('issues a licence that the new public key verifies', async () => {
  const { runTool, readFile } = createVendorDirectory();
  await runTool('create-keys --private-key vendor.pem');
  await runTool(`issue --private-key vendor.pem ${ISSUE_OPTIONS}`);
  const { publicKey } = JSON.parse(readFile('repository/vendorKey.json'));
  expect(verifyLicence(readFile('acme.licence'), publicKey).licence).toMatchObject({
    licensee: 'Acme',
    edition: 'desktop',
    deviceLimit: 5,
  });
});

it('refuses to write the private key into the repository', async () => {
  const { runTool } = createVendorDirectory();
  expect(await runTool('create-keys --private-key repository/vendor.pem')).toContain(
    'must be outside the repository',
  );
});

it('never overwrites a private key', async () => {
  const { runTool, readFile } = createVendorDirectory();
  await runTool('create-keys --private-key vendor.pem');
  const expectedKey = readFile('vendor.pem');
  await runTool('create-keys --private-key vendor.pem');
  expect(readFile('vendor.pem')).toBe(expectedKey);
});

it("refuses a private key that is not the shipped public key's", async () => {
  const { runTool } = createVendorDirectory();
  await runTool('create-keys --private-key first.pem');
  await runTool('create-keys --private-key second.pem');
  expect(await runTool(`issue --private-key first.pem ${ISSUE_OPTIONS}`)).toContain(
    'does not belong to the public key',
  );
});
