const transformedPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@lodev09',
  'lucide-react-native',
  'nativewind',
  'reanimated-color-picker',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.{js,jsx,ts,tsx}'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/support/sqliteBridge.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')})/)`],
};
