import {configure} from '@testing-library/react-native';

declare const networkGlobals: object;

for (const [name, value] of Object.entries(networkGlobals)) {
  Object.defineProperty(globalThis, name, {value, configurable: true, writable: true});
}

configure({asyncUtilTimeout: 30_000});

// Live listeners update the app at any moment, so updates outside `act` are expected.
beforeEach(() => {
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});
