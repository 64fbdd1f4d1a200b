import {configure} from '@testing-library/react-native';

declare const networkGlobals: object;

for (const [name, value] of Object.entries(networkGlobals)) {
  Object.defineProperty(globalThis, name, {value, configurable: true, writable: true});
}

configure({asyncUtilTimeout: 30_000});

// React's development build captures a stack for each element, and Jest raises its depth from 10 frames to 100.
Error.stackTraceLimit = 10;

// Live listeners update the app at any moment, so updates outside `act` are expected.
beforeEach(() => {
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});
