import {mkdirSync, openSync} from 'node:fs';
import path from 'node:path';
import {execa, type ExecaChildProcess} from 'execa';
import pWaitFor from 'p-wait-for';
import {SetupError} from './prerequisites';

const START_TIMEOUT_MS = 240_000;
const STOP_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 250;

const BASE_ENVIRONMENT = {METADATA_SERVER_DETECTION: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};

const children: ExecaChildProcess[] = [];
let isStopping = false;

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
    reject: false,
    cwd,
    env: {...BASE_ENVIRONMENT, ...env},
    stdio: ['ignore', log, log],
    // In a process group of its own, Ctrl-C reaches it only through this script, once.
    detached: true,
  });
  children.push(child);
  void child.then(() => {
    if (child.pid) killProcessGroup(child.pid);
    return exitScript(new SetupError(`The ${name} process stopped. See ${logPath}.`));
  });

  const message = new SetupError(`The ${name} process did not start in time. See ${logPath}.`);
  await pWaitFor(() => isReady(logPath), {
    interval: POLL_INTERVAL_MS,
    timeout: {milliseconds: START_TIMEOUT_MS, message},
  });
}

/** Runs a command in the foreground, and throws when it fails. `runScript` stops it if it is still running. */
export async function runCommand([program, ...parameters]: [string, ...string[]], {cwd, env}: CommandOptions = {}) {
  const child = execa(program, parameters, {
    reject: false,
    cwd,
    env: {...BASE_ENVIRONMENT, ...env},
    stdio: 'inherit',
  });
  children.push(child);
  const {failed, command} = await child;
  if (failed) throw new SetupError(`${command} failed.`);
}

async function exitScript(error?: unknown): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  if (error) console.error(error instanceof SetupError ? error.message : error);
  for (const child of children) child.kill('SIGTERM', {forceKillAfterTimeout: STOP_TIMEOUT_MS});
  await Promise.allSettled(children);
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
