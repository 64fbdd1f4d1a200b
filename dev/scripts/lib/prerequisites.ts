import {execaSync} from 'execa';
import isPortReachable from 'is-port-reachable';
import which from 'which';
import {LOOPBACK_HOST} from '../../config';

/** A problem that the developer can fix, shown as one line without a stack trace. */
export class SetupError extends Error {}

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findOnPath = (name: string) => which.sync(name, {nothrow: true});

export function findChromium(): string {
  const chromiumPath = process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map(findOnPath).find(Boolean);
  if (!chromiumPath) throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromiumPath;
}

export function requireEmulatorTools(): void {
  // macOS has a `java` on PATH that fails when no runtime is installed.
  if (execaSync('java', ['-version'], {reject: false}).failed)
    throw new SetupError('Java is not installed. The emulators need Java 17 or later.');
  if (!findOnPath('firebase'))
    throw new SetupError('The Firebase CLI is not on PATH. Run: npm install -g firebase-tools@14');
}

export function isListening(port: number): Promise<boolean> {
  return isPortReachable(port, {host: LOOPBACK_HOST});
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    if (await isListening(port)) throw new SetupError(`Port ${port} is in use. Stop what is using it and try again.`);
  }
}
