import path from 'node:path';

import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const projectDirectory = path.dirname(import.meta.dirname);

export default defineConfig({
  root: import.meta.dirname,
  plugins: [rnw({ jsxImportSource: 'nativewind', babel: { plugins: ['react-native-worklets/plugin'] } })],
  css: { postcss: { plugins: [tailwindcss(path.join(projectDirectory, 'tailwind.config.js'))] } },
  server: { fs: { allow: [projectDirectory] } },
});
