const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const projectDirectory = path.resolve(__dirname, '../..');

/** Jest's global setup. Compiles the classes to native styles, as Metro does for the phone. */
module.exports = async function compileStyles() {
  process.env.NATIVEWIND_OS = 'ios';
  const postcss = require('postcss');
  const tailwindcss = require('tailwindcss');
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

  const inputPath = path.join(projectDirectory, 'src/ui/theme/global.css');
  const processor = postcss([tailwindcss(path.join(projectDirectory, 'tailwind.config.js'))]);
  const { css } = await processor.process(readFileSync(inputPath, 'utf8'), { from: inputPath });
  const styles = cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });

  const outputDirectory = path.join(projectDirectory, 'output');
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, 'nativeStyles.json'), JSON.stringify(styles));
};
