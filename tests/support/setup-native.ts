import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import { WAIT_TIMEOUT_MS } from './wait-until';

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// expo-router's testing library switches to Reanimated's mock, which hangs.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Icons would otherwise render again when their font loads, outside `act`.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// Jest has no layout, so lists get a viewport that holds 100 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 5000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 5000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 200, height: 50 }),
}));

// react-native-drawer-layout triggers this deprecation warning once in every test file.
const printWarning = console.warn;
console.warn = (...args: unknown[]) => {
  if (!String(args[0]).startsWith('InteractionManager has been deprecated')) printWarning(...args);
};
