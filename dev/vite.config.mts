import { readFileSync } from 'node:fs';
import path from 'node:path';

import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Rolldown } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const projectDirectory = path.dirname(import.meta.dirname);
const babelPlugins = ['react-native-worklets/plugin'];

/** Metro resolves `require('image.png')` to an image source; Vite does not. */
function inlineImages(code: string, filename: string): string {
  return code.replace(/require\('([^']+\.png)'\)/g, (_call, imagePath: string) => {
    const base64 = readFileSync(path.resolve(path.dirname(filename), imagePath), 'base64');
    return `'data:image/png;base64,${base64}'`;
  });
}

/** Does for two libraries what Metro does on the phone: they ship untransformed worklets and image files. */
const libraryTransform: Rolldown.Plugin = {
  name: 'library-transform',
  transform: {
    filter: { id: /node_modules\/(react-native-sortables|reanimated-color-picker)\/.*\.js$/ },
    async handler(code, filename) {
      const parserOpts = { plugins: ['jsx' as const] };
      const result = await transformAsync(inlineImages(code, filename), {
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
    { ...libraryTransform, apply: 'build', enforce: 'pre' },
    rnw({ jsxImportSource: 'nativewind', exclude: /\/node_modules\//, babel: { plugins: babelPlugins } }),
  ],
  optimizeDeps: { rolldownOptions: { plugins: [libraryTransform] } },
  css: { postcss: { plugins: [tailwindcss(path.join(projectDirectory, 'tailwind.config.js'))] } },
  server: { fs: { allow: [projectDirectory] } },
  build: { outDir: path.join(projectDirectory, 'output/preview'), emptyOutDir: true, minify: false },
});
