import path from 'node:path';

import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Rolldown } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const projectDirectory = path.dirname(import.meta.dirname);
const babelPlugins = ['react-native-worklets/plugin'];

/** These libraries ship untransformed worklets, and Vite's dependency optimizer does not run Babel. */
const libraryWorklets: Rolldown.Plugin = {
  name: 'library-worklets',
  transform: {
    filter: { id: /node_modules\/(react-native-sortables|reanimated-color-picker)\/.*\.js$/ },
    async handler(code, filename) {
      const parserOpts = { plugins: ['jsx' as const] };
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts,
        plugins: babelPlugins,
      });
      return result?.code;
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    rnw({ jsxImportSource: 'nativewind', exclude: /\/node_modules\//, babel: { plugins: babelPlugins } }),
    { ...libraryWorklets, apply: 'build' },
  ],
  optimizeDeps: { rolldownOptions: { plugins: [libraryWorklets] } },
  css: { postcss: { plugins: [tailwindcss(path.join(projectDirectory, 'tailwind.config.js'))] } },
  server: { fs: { allow: [projectDirectory] } },
  build: { outDir: path.join(projectDirectory, 'output/preview'), emptyOutDir: true, minify: false },
});
