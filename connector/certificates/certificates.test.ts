import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it, vi } from 'vitest';

import { createApiClient } from '../cli/testing/createApiClient';
import { createInstallation } from '../cli/testing/createInstallation';
import { WAIT_OPTIONS } from '../cli/testing/startProcess';
import { createTemporaryDirectory } from '../testing/createTemporaryDirectory';
import { getCertificateBundlePath, readCertificates } from './certificateFiles';
import { issueCertificates } from './issueCertificates';

const SERVER_AUTH_OID = '1.3.6.1.5.5.7.3.1';

async function createCertifiedInstallation() {
  const installation = await createInstallation();
  await installation.runCli('init');
  async function exportAuthority() {
    await installation.runCli('certificate', 'export', 'ca.crt');
    return readFileSync(join(installation.directory, 'ca.crt'), 'utf8');
  }
  const startTlsServer = () => installation.startServer({ transport: { mode: 'private_ca' } });
  return { ...installation, exportAuthority, startTlsServer };
}

async function issueInNewDirectory(hosts) {
  const directory = createTemporaryDirectory();
  await issueCertificates(directory, hosts, new Date());
  return { ...readCertificates(directory), path: getCertificateBundlePath(directory) };
}

describe('the server certificate', () => {
  it('meets the requirements of iOS', async () => {
    const { server } = await issueInNewDirectory(['plant.example', '10.0.0.5', 'fd00::5']);
    const validityMs = new Date(server.validTo) - new Date(server.validFrom);
    expect(validityMs).toBeLessThanOrEqual(825 * millisecondsInDay);
    expect(server.keyUsage).toEqual([SERVER_AUTH_OID]);
    expect(server.publicKey.asymmetricKeyDetails.modulusLength).toBe(2048);
    expect(server.subjectAltName).toBe(
      'DNS:plant.example, IP Address:10.0.0.5, IP Address:FD00:0:0:0:0:0:0:5',
    );
  });

  it('has the only private key that is stored', async () => {
    const { server, path } = await issueInNewDirectory(['plant.example']);
    const bundle = readFileSync(path, 'utf8');
    expect(bundle.match(/BEGIN PRIVATE KEY/g)).toHaveLength(1);
    expect(server.checkPrivateKey(createPrivateKey(bundle))).toBe(true);
  });
});

describe('the default HTTPS mode', () => {
  it('pairs a client that trusts the exported CA', async () => {
    const { exportAuthority, startTlsServer } = await createCertifiedInstallation();
    const { port, createCode } = await startTlsServer();
    const client = createApiClient(port, { ca: await exportAuthority() });
    expect((await client.pairDevice(createCode())).status).toBe(200);
  });

  it('is not valid for a host that init was not given', async () => {
    const { exportAuthority, startTlsServer } = await createCertifiedInstallation();
    const { port } = await startTlsServer();
    const tlsOptions = { ca: await exportAuthority(), servername: 'bank.example' };
    await expect(createApiClient(port, tlsOptions).sendRequest('/status')).rejects.toMatchObject({
      code: 'ERR_TLS_CERT_ALTNAME_INVALID',
    });
  });

  it('offers for download the CA whose fingerprint pair shows', async () => {
    const { exportAuthority, startTlsServer, runCli } = await createCertifiedInstallation();
    const { port } = await startTlsServer();
    const client = createApiClient(port, { ca: await exportAuthority() });
    const { body } = await client.sendRequest('/rowpad-ca.crt');
    expect((await runCli('pair')).output).toContain(new X509Certificate(body).fingerprint256);
  });

  it('uses a renewed certificate without a restart', async () => {
    const { exportAuthority, startTlsServer, runCli } = await createCertifiedInstallation();
    const { port } = await startTlsServer();
    await runCli('certificate', 'renew');
    const client = createApiClient(port, { ca: await exportAuthority() });
    const response = await vi.waitFor(() => client.sendRequest('/status'), WAIT_OPTIONS);
    expect(response.status).toBe(401);
  });

  it('logs a warning from 60 days before the expiry', async () => {
    const { startTlsServer, moveClock } = await createCertifiedInstallation();
    moveClock(761 * millisecondsInDay);
    const { logMessages } = await startTlsServer();
    await expect.poll(() => logMessages.join(), WAIT_OPTIONS).toContain('certificate expires on');
  });
});

describe("a company's certificate", () => {
  async function serveCompanyCertificate() {
    const installation = await createInstallation();
    const { authority, path } = await issueInNewDirectory(['forms.example']);
    const transport = { mode: 'certificate', certificateFile: path, privateKeyFile: path };
    return { ...installation, ...(await installation.startServer({ transport })), authority };
  }

  it('is served', async () => {
    const { port, authority, createCode } = await serveCompanyCertificate();
    const client = createApiClient(port, { ca: authority.toString(), servername: 'forms.example' });
    expect((await client.pairDevice(createCode())).status).toBe(200);
  });

  it('gives pair its host', async () => {
    const { port, runCli } = await serveCompanyCertificate();
    expect((await runCli('pair')).output).toContain(`forms.example:${port}`);
  });

  it('is refused with the key of another certificate', async () => {
    const { runCli } = await createInstallation();
    const [first, second] = [await issueInNewDirectory(['a']), await issueInNewDirectory(['b'])];
    const options = ['--certificate', first.path, '--private-key', second.path];
    expect((await runCli('serve', ...options)).errorOutput).toContain('does not belong to');
  });
});
