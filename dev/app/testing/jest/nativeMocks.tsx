import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));
jest.mock('expo-camera', () => jest.requireActual('./cameraMock'));
jest.mock('expo-font', () => ({useFonts: () => [true, null]}));
jest.mock('expo-linking', () => ({openURL: jest.fn(async () => true)}));
jest.mock('expo-image', () => ({Image: jest.requireActual('react-native').Image}));

// Jest has no layout engine, so FlashList is told that it has a phone's size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({x: 0, y: 0, width: 390, height: 844}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 390, height: 844}),
  measureItemLayout: () => ({x: 0, y: 0, width: 390, height: 100}),
}));
