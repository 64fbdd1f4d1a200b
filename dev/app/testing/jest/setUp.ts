import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';

declare const networkGlobals: object;

for (const [name, value] of Object.entries(networkGlobals)) {
  Object.defineProperty(globalThis, name, {value, configurable: true, writable: true});
}

configure({asyncUtilTimeout: 30_000});

// React's development build captures a stack for each element, and Jest raises its depth from 10 frames to 100.
Error.stackTraceLimit = 10;

// The timers that expire unused queries outlast the tests, and must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

// Live listeners update the app at any moment, so updates outside `act` are expected.
beforeEach(() => {
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});
