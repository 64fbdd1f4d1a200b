const {fork} = require('node:child_process');
const {TestEnvironment} = require('jest-environment-node');
const XMLHttpRequest = require('xhr2');

// Jest loads this module once per worker, so the worker's test files share one backend.
let backendPort;

/** The Admin SDK and the OCR do not run inside Jest's React Native environment, so the backend is a child process. */
function startBackendProcess() {
  const child = fork('dev/testing/backendProcess.ts', {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  // The child ends when this process does, and must not keep it running.
  child.unref();
  child.channel.unref();
  return new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', exitCode => reject(new Error(`The test backend exited with code ${exitCode}`)));
  });
}

/** Keeps working network APIs, which the Expo preset replaces with stubs, so that tests can reach the emulators. */
module.exports = class EmulatorEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];
  timers = new Set();

  async setup() {
    await super.setup();
    this.global.networkGlobals = {fetch, Headers, Request, Response, AbortController, AbortSignal, XMLHttpRequest};
    this.global.getBackendPort = () => (backendPort ??= startBackendProcess());
    this.global.setTimeout = (callback, delayMs, ...parameters) => {
      const timer = setTimeout(() => {
        this.timers.delete(timer);
        callback(...parameters);
      }, delayMs);
      this.timers.add(timer);
      return timer;
    };
  }

  /** Ends the timers that outlast the app: React Query's for unused results, and WebChannel's 45 s after it closes. */
  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
