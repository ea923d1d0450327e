import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const MOBILE_DIRECTORY = path.resolve(__dirname, '../..');
const MODULES_DIRECTORY = path.resolve(MOBILE_DIRECTORY, '../node_modules');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

/** Generates both native projects from a temporary copy of mobile/ and returns its directory. */
export async function runPrebuild() {
  const projectDirectory = await mkdtemp(path.join(tmpdir(), 'rowpad-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await symlink(MODULES_DIRECTORY, path.join(projectDirectory, 'node_modules'), 'junction');
  const cliPath = createRequire(__filename).resolve('expo/bin/cli');
  await promisify(execFile)(process.execPath, [cliPath, 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return projectDirectory;
}

/** The permissions that the dependencies' own manifests add when Gradle merges them. */
export async function readLibraryPermissions() {
  const { dependencies } = JSON.parse(
    await readFile(path.join(MOBILE_DIRECTORY, 'package.json'), 'utf8'),
  );
  const manifests = await Promise.all(
    Object.keys(dependencies).map((name) =>
      readFile(
        path.join(MODULES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'),
        'utf8',
      ).catch(() => ''),
    ),
  );
  return parsePermissions(manifests.join('')).map(({ name }) => name);
}

export function parsePermissions(manifest) {
  const elements = manifest.matchAll(/<uses-permission\s+android:name="([^"]+)"([^>]*)>/g);
  return [...elements].map(([, name, attributes]) => ({
    name: name.replace('android.permission.', ''),
    isRemoved: attributes.includes('tools:node="remove"'),
  }));
}
