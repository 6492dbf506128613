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
  testMatch: ['**/*.test.js'],
  testTimeout: 60_000,
  globalSetup: '<rootDir>/test/support/compileStyles.js',
  moduleNameMapper: { 'global\\.css$': '<rootDir>/test/support/nativeStyles.js' },
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/support/sqliteBridge.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')})/)`],
};
