import 'expo-router/testing-library';

import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { fakeAppState } from '@/test/fakes/fakeAppState';

Object.assign(globalThis, globalThis.nodeGlobals);

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // The emulators answer at any time, so their updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Object.assign(AppState, {
    currentState: 'active',
    addEventListener: fakeAppState.addEventListener,
  });
});

jest.mock('expo-localization', () => {
  const locales = [
    { languageTag: 'en-SE', languageCode: 'en', regionCode: 'SE', decimalSeparator: ',' },
  ];
  const calendars = [{ firstWeekday: 2, timeZone: 'Europe/Stockholm', uses24hourClock: true }];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    getCalendars: () => calendars,
    useCalendars: () => calendars,
  };
});

// expo-router's testing library installs Reanimated's own mock, which lacks this hook.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => true });

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The test renderer has no layout engine, so FlashList gets fixed measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 2000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 62 }),
  };
});
