import {spawnSync} from 'node:child_process';
import {accessSync, constants} from 'node:fs';
import {createServer} from 'node:net';
import path from 'node:path';

/** A problem that the developer can fix, shown as one line without a stack trace. */
export class SetupError extends Error {}

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

function findOnPath(names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names.flatMap(name => directories.map(directory => path.join(directory, name))).find(isExecutable);
}

export function findChromium(): string {
  const chromiumPath = process.env.CHROMIUM_PATH ?? findOnPath(CHROMIUM_NAMES);
  if (!chromiumPath) throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromiumPath;
}

export function requireEmulatorTools(): void {
  // macOS has a `java` on PATH that fails when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0)
    throw new SetupError('Java is not installed. The emulators need Java 17 or later.');
  if (!findOnPath(['firebase']))
    throw new SetupError('The Firebase CLI is not on PATH. Run: npm install -g firebase-tools@14');
}

export function isPortFree(host: string, port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

export async function requireFreePorts(host: string, ports: number[]): Promise<void> {
  for (const port of ports) {
    if (!(await isPortFree(host, port)))
      throw new SetupError(`Port ${port} is in use. Stop what is using it and try again.`);
  }
}
