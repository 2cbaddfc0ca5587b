// Stand-ins for what only a phone has. jest-expo supplies the other Expo modules.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('socket.io-client', () => ({ io: require('../fakeApi/socket').io }));
jest.mock('expo-notifications', () => require('./notifications').expoNotifications);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomBytes: require('node:crypto').randomBytes,
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB', currencyCode: 'EUR' },
  ],
  getCalendars: () => [{ timeZone: 'Europe/Berlin' }],
}));

jest.mock('expo-secure-store', () => {
  const storage = require('@react-native-async-storage/async-storage');
  return {
    getItemAsync: (key: string) => storage.getItem(`keychain ${key}`),
    setItemAsync: (key: string, value: string) => storage.setItem(`keychain ${key}`, value),
    deleteItemAsync: (key: string) => storage.removeItem(`keychain ${key}`),
  };
});

// FlashList draws nothing until it has a size, and its own Jest setup names an export that is gone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});

// Android's dialogs. A test picks a date with the package's own `mockAndroidDialogDateChange`.
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({}));
}
