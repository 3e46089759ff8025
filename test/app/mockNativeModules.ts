import 'react-native-gesture-handler/jestSetup';

// expo-router's testing library installs Reanimated's incomplete mock; the real module runs in Jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

// Without a layout engine FlashList measures every view as empty and renders no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

jest.mock('expo-localization', () => {
  const locales = [
    { languageTag: 'en-US', languageCode: 'en', regionCode: 'US', currencyCode: 'USD' },
  ];
  return { getLocales: () => locales, useLocales: () => locales };
});

jest.mock('expo-camera', () => jest.requireActual('./fakeCamera').fakeCameraModule);

jest.mock('expo-image-manipulator', () => jest.requireActual('./fakeImageManipulator'));
jest.mock('expo-image-picker', () => {
  const pickPhoto = async () => ({ assets: [{ uri: 'file:///cache/photo-4000x3000.jpg' }] });
  return {
    launchCameraAsync: jest.fn(pickPhoto),
    launchImageLibraryAsync: jest.fn(pickPhoto),
    getPendingResultAsync: jest.fn(async () => null),
  };
});
