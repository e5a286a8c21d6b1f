import 'expo-router/testing-library';

// The router's testing library installs a Reanimated mock that lacks `useFrameCallback`.
jest.dontMock('react-native-reanimated');
