import fc from 'fast-check';

import { runCleanups } from './cleanup';

jest.mock('@lodev09/react-native-true-sheet', () => require('@lodev09/react-native-true-sheet/mock'));
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaFrame: () => ({ x: 0, y: 0, ...require('react-native').useWindowDimensions() }),
}));

// The drawer and the sortable list emit these in every test that renders them.
const LIBRARY_WARNING_PATTERN =
  /InteractionManager has been deprecated|Dependencies should only be used on the web|animatedRef is not initialized/;
const printWarning = console.warn;
console.warn = (message, ...details) =>
  LIBRARY_WARNING_PATTERN.test(message) || printWarning(message, ...details);

fc.configureGlobal({ seed: 20270309 });

afterEach(runCleanups);
