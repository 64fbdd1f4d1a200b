import {mkdirSync, openSync} from 'node:fs';
import path from 'node:path';
import {execa} from 'execa';
import pWaitFor from 'p-wait-for';
import {SetupError} from './prerequisites';

const START_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 250;

const BASE_ENVIRONMENT = {METADATA_SERVER_DETECTION: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};

const stopController = new AbortController();
const STOP_OPTIONS = {cancelSignal: stopController.signal, forceKillAfterDelay: 20_000, reject: false} as const;
const processResults: Promise<unknown>[] = [];

interface CommandOptions {
  cwd?: string;
  env?: Record<string, string>;
}

interface ServiceOptions extends CommandOptions {
  name: string;
  command: [string, ...string[]];
  isReady: (logPath: string) => Promise<boolean>;
}

/** Kills the process group of `leaderPid`, whose members can outlive the leader. */
function killProcessGroup(leaderPid: number): void {
  try {
    process.kill(-leaderPid, 'SIGKILL');
  } catch (error) {
    const isGroupEmpty = (error as NodeJS.ErrnoException).code === 'ESRCH';
    if (!isGroupEmpty) throw error;
  }
}

/** Starts a background process that logs to .cache/logs, and waits until it is ready. `runScript` stops it. */
export async function startService({name, command: [program, ...parameters], isReady, cwd, env}: ServiceOptions) {
  const logPath = path.join('.cache/logs', `${name}.log`);
  mkdirSync(path.dirname(logPath), {recursive: true});
  const log = openSync(logPath, 'w');
  const child = execa(program, parameters, {
    ...STOP_OPTIONS,
    cwd,
    env: {...BASE_ENVIRONMENT, ...env},
    // execa accepts any file descriptor, but its types list only the numbers 3 to 9.
    stdio: ['ignore', log as 3, log as 3],
    killSignal: 'SIGINT',
    // In a process group of its own, Ctrl-C reaches it only through this script, once.
    detached: true,
  });
  processResults.push(
    child.then(() => {
      if (child.pid) killProcessGroup(child.pid);
      void exitScript(new SetupError(`The ${name} process stopped. See ${logPath}.`));
    }),
  );

  const message = new SetupError(`The ${name} process did not start in time. See ${logPath}.`);
  await pWaitFor(() => isReady(logPath), {
    interval: POLL_INTERVAL_MS,
    timeout: {milliseconds: START_TIMEOUT_MS, message},
  });
}

/** Runs a command in the foreground, and throws when it fails. `runScript` stops it if it is still running. */
export async function runCommand([program, ...parameters]: [string, ...string[]], {cwd, env}: CommandOptions = {}) {
  const child = execa(program, parameters, {...STOP_OPTIONS, cwd, env: {...BASE_ENVIRONMENT, ...env}, stdio: 'inherit'});
  processResults.push(child);
  const {failed, shortMessage} = await child;
  if (failed) throw new SetupError(shortMessage);
}

async function exitScript(error?: unknown): Promise<void> {
  if (stopController.signal.aborted) return;
  stopController.abort();
  if (error) console.error(error instanceof SetupError ? error.message : error);
  await Promise.allSettled(processResults);
  process.exit(error ? 1 : (process.exitCode ?? 0));
}

/** Runs `main`, then stops every process that it started, also after an error or Ctrl-C. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      process.exitCode = 130;
      void exitScript();
    });
  }
  main().then(() => exitScript(), exitScript);
}
