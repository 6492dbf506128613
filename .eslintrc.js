/** Forbids imports from the `from` directories in the `target` directories. */
function createZone(target, from) {
  return { target: target.map((name) => `./${name}`), from: from.map((name) => `./${name}`) };
}

const UI_WITHOUT_HOOKS = './src/ui/!(hooks)/**';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['output/', 'android/', 'ios/', 'vendor/'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
  rules: {
    // Computed geometry and activity colors are inline styles by design.
    'react-native/no-inline-styles': 'off',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          createZone(['src'], ['dev', 'test', 'bench']),
          createZone(['src/domain'], ['src/services', 'src/database', 'src/stores']),
          createZone(['src/services', 'src/stores', 'src/platform'], ['src/database']),
          createZone(
            ['src/domain', 'src/services', 'src/database', 'src/stores', 'src/platform'],
            ['src/actions', 'src/background', 'src/ui'],
          ),
          createZone(['src/actions', 'src/background'], ['src/ui']),
          createZone(['src/!(platform)/**', 'src/*.{ts,tsx}', 'dev/**'], ['src/platform/**']),
          { target: UI_WITHOUT_HOOKS, from: './src/database', except: ['./database.ts'] },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'no-restricted-globals': ['error', '__DEV__', 'document', 'window'],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/database/**', 'src/platform/**', 'src/services/DatabaseFile.ts'],
      rules: { 'no-restricted-imports': ['error', { patterns: ['@nozbe/watermelondb*'] }] },
    },
    { files: ['test/**', 'bench/**'], env: { jest: true, node: true, es2022: true } },
    { files: ['test/e2e/**', 'test/screenshots/**', 'test/support/browser/**'], env: { browser: true } },
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      parserOptions: { sourceType: 'module' },
      env: { node: true, es2022: true },
    },
  ],
};
