import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, openSync} from 'node:fs';
import {connect} from 'node:net';
import path from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';
import {LOOPBACK_HOST} from '../../config';
import {SetupError} from './prerequisites';

const START_TIMEOUT_MS = 240_000;
const STOP_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 250;

const BASE_ENVIRONMENT = {...process.env, METADATA_SERVER_DETECTION: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};

const stopFunctions: (() => Promise<void>)[] = [];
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

export function isListening(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const socket = connect(port, LOOPBACK_HOST, () => {
      socket.destroy();
      resolve(true);
    }).once('error', () => resolve(false));
  });
}

/** Sends `signal` to the process group that `leader` started, which can outlive `leader`. */
function signalProcessGroup(leader: ChildProcess, signal: NodeJS.Signals): void {
  try {
    if (leader.pid) process.kill(-leader.pid, signal);
  } catch (error) {
    const isGroupEmpty = (error as NodeJS.ErrnoException).code === 'ESRCH';
    if (!isGroupEmpty) throw error;
  }
}

/** Sends `signal` to `child` if it is running, and waits until it exits. After `STOP_TIMEOUT_MS` it sends SIGKILL. */
async function stopProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  if (!child.kill(signal)) return;
  const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  await once(child, 'exit');
  clearTimeout(timer);
}

/** Starts a background process that logs to .cache/logs, and waits until it is ready. `runScript` stops it. */
export async function startService({name, command: [program, ...parameters], isReady, cwd, env}: ServiceOptions) {
  const logPath = path.join('.cache/logs', `${name}.log`);
  mkdirSync(path.dirname(logPath), {recursive: true});
  const log = openSync(logPath, 'w');
  // In a process group of its own, Ctrl-C reaches it only through this script, once.
  const child = spawn(program, parameters, {
    cwd,
    env: {...BASE_ENVIRONMENT, ...env},
    stdio: ['ignore', log, log],
    detached: true,
  });
  void once(child, 'exit').then(
    () => exitScript(new SetupError(`The ${name} process stopped. See ${logPath}.`)),
    exitScript,
  );

  stopFunctions.push(async () => {
    await stopProcess(child, 'SIGINT');
    signalProcessGroup(child, 'SIGKILL');
  });

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isReady(logPath))) {
    if (Date.now() > deadline) throw new SetupError(`The ${name} process did not start in time. See ${logPath}.`);
    await delay(POLL_INTERVAL_MS);
  }
}

/** Runs a command in the foreground, and throws when it fails. `runScript` stops it if it is still running. */
export async function runCommand([program, ...parameters]: [string, ...string[]], {cwd, env}: CommandOptions = {}) {
  const child = spawn(program, parameters, {cwd, env: {...BASE_ENVIRONMENT, ...env}, stdio: 'inherit'});
  stopFunctions.push(() => stopProcess(child, 'SIGTERM'));
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new SetupError(`${[program, ...parameters].join(' ')} failed.`);
}

async function exitScript(error?: unknown): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  if (error) console.error(error instanceof SetupError ? error.message : error);
  await Promise.allSettled(stopFunctions.map(stop => stop()));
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
