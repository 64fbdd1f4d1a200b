import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), addEventListener: jest.fn()}));

// NetInfo reports `isInternetReachable: false` whenever its reachability test is turned off.
test.each([
  [{type: 'wifi', isConnected: true, isInternetReachable: false}, true],
  [{type: 'unknown', isConnected: null, isInternetReachable: null}, true],
  [{type: 'none', isConnected: false, isInternetReachable: false}, false],
])('%j is reported as %s', (state, expectedIsConnected) => {
  const onChange = jest.fn();
  createConnectivity().subscribe(onChange);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(onChange.mock.calls).toEqual([[expectedIsConnected]]);
});
