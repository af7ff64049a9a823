const { configureGlobal } = require('fast-check');

// The library's mock renders a sheet inside its screen. The real one uses a portal, which accessibility queries need.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Portal, PortalProvider } = require('@gorhom/portal');
  const mock = require('@gorhom/bottom-sheet/mock');
  return { ...mock, BottomSheetModal: Portal, BottomSheetModalProvider: PortalProvider };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-glass-effect', () => ({ isLiquidGlassAvailable: () => false }));

configureGlobal({ seed: 20270109, numRuns: 100 });
