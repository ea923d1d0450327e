import { createPrivateKey, createPublicKey, randomUUID } from 'node:crypto';
import { isAbsolute, relative, sep } from 'node:path';

import { Option } from 'commander';
import { z } from 'zod';

import { createIntegerParser, parseName } from '../cli/argumentParsers';
import { createProgram, runProgram } from '../cli/runProgram';
import type { Terminal } from '../cli/Terminal';
import { writeOutputFile } from '../cli/writeOutputFile';
import { createVendorKeys, EDITIONS, signLicence, type Licence } from '../licence/licenceFile';
import { formatJson, readJsonFile, readTextFile } from '../state/jsonFiles';
import { OWNER_ONLY_FILE_MODE } from '../state/ownerOnlyFiles';

const MAX_DEVICE_LIMIT = 1_000_000;

interface ToolContext {
  terminal: Terminal;
  repositoryDirectory: string;
  /** The JSON file from which the connector takes the vendor's public key. */
  vendorKeyPath: string;
  resolvePath(path: string): string;
}

interface IssueOptions extends Pick<Licence, 'licensee' | 'edition' | 'deviceLimit'> {
  privateKey: string;
  output: string;
}

function isInsideDirectory(path: string, directory: string): boolean {
  const relativePath = relative(directory, path);
  return !isAbsolute(relativePath) && relativePath.split(sep)[0] !== '..';
}

function runCreateKeys(context: ToolContext, privateKeyFile: string): void {
  const privateKeyPath = context.resolvePath(privateKeyFile);
  if (isInsideDirectory(privateKeyPath, context.repositoryDirectory)) {
    throw new Error(`--private-key must be outside the repository, received ${privateKeyPath}`);
  }
  const { publicKey, privateKey } = createVendorKeys();
  writeOutputFile(privateKeyPath, privateKey, { flag: 'wx', mode: OWNER_ONLY_FILE_MODE });
  writeOutputFile(context.vendorKeyPath, formatJson({ publicKey }));
  context.terminal.printLine('Created the Ed25519 key pair.');
  context.terminal.printDetails({
    'Private key': `${privateKeyPath} (keep it secret, and back it up)`,
    'Public key': `${context.vendorKeyPath} (commit it, and build the connector again)`,
  });
}

/** A licence signed with any other key would be refused at the customer's. */
function readVendorPrivateKey(context: ToolContext, privateKeyFile: string): string {
  const path = context.resolvePath(privateKeyFile);
  const privateKey = readTextFile(path);
  if (!privateKey.includes('BEGIN PRIVATE KEY')) throw new Error(`${path} is not a private key`);
  const { publicKey } = z
    .object({ publicKey: z.string() })
    .parse(readJsonFile(context.vendorKeyPath));
  if (createPublicKey(createPrivateKey(privateKey)).equals(createPublicKey(publicKey))) {
    return privateKey;
  }
  throw new Error(`${path} does not belong to the public key in ${context.vendorKeyPath}`);
}

function runIssue(context: ToolContext, options: IssueOptions): void {
  const { licensee, edition, deviceLimit } = options;
  const privateKey = readVendorPrivateKey(context, options.privateKey);
  const id = randomUUID();
  const licence = { id, licensee, edition, deviceLimit, issuedAt: new Date().toISOString() };
  const outputPath = context.resolvePath(options.output);
  writeOutputFile(outputPath, signLicence(licence, privateKey), { flag: 'wx' });
  context.terminal.printLine(`Wrote licence ${id} to ${outputPath}`);
}

/** The vendor's tool. It is not part of the connector's build. Resolves with the exit code. */
export function runLicenceTool(commandArguments: string[], context: ToolContext): Promise<number> {
  const program = createProgram('rowpad-licence', context.terminal).description(
    "Create the vendor's key pair, and issue licences for Rowpad Connector.",
  );
  program
    .command('create-keys')
    .description("create a key pair, and replace the connector's public key")
    .requiredOption('--private-key <file>', 'a new file outside the repository')
    .action(({ privateKey }: { privateKey: string }) => runCreateKeys(context, privateKey));
  program
    .command('issue')
    .description('sign a licence file')
    .requiredOption('--private-key <file>', 'the file from create-keys')
    .requiredOption('--licensee <name>', "the customer's name", parseName)
    .addOption(
      new Option('--edition <edition>', 'desktop, or multi-user server')
        .choices(EDITIONS)
        .makeOptionMandatory(),
    )
    .requiredOption(
      '--device-limit <count>',
      'how many devices may be paired',
      createIntegerParser(1, MAX_DEVICE_LIMIT),
    )
    .requiredOption('--output <file>', 'the new licence file')
    .action((options: IssueOptions) => runIssue(context, options));
  return runProgram(program, commandArguments, context.terminal);
}
