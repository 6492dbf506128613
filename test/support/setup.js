import fc from 'fast-check';

import { runCleanups } from './cleanup';

jest.mock('@lodev09/react-native-true-sheet', () => require('@lodev09/react-native-true-sheet/mock'));
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaFrame: () => ({ x: 0, y: 0, ...require('react-native').useWindowDimensions() }),
}));

fc.configureGlobal({ seed: 20270309 });

afterEach(runCleanups);
