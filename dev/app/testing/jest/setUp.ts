import {configure} from '@testing-library/react-native';
import {setLogLevel} from 'firebase/firestore';

declare const nodeFetchGlobals: object;

for (const [name, value] of Object.entries(nodeFetchGlobals)) {
  Object.defineProperty(globalThis, name, {value, configurable: true, writable: true});
}

configure({asyncUtilTimeout: 30_000});
setLogLevel('silent');

// Live listeners update the app at any moment, so updates outside `act` are expected.
beforeEach(() => {
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});
