import 'expo-router/testing-library';
import { runOnUIAsync } from 'react-native-worklets';

// The router's testing library installs a Reanimated mock that lacks `useFrameCallback`.
jest.dontMock('react-native-reanimated');

jest.mock('expo-gl', () => jest.requireActual('./mocks/gl-view'));

// Jest has no layout engine, and FlashList renders no row in a list without a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 72 }),
  };
});

// Work queued on a real timer would block the UI queue once fake timers start.
beforeAll(() =>
  runOnUIAsync(() => {
    'worklet';
  }),
);

// The test renderer has no native node handles, which the bottom sheet reports on every mount.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") logWarning(message, ...details);
};
