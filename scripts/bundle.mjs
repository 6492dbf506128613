// Builds the release bundle of each platform, compiles it to Hermes bytecode, and checks its contents and size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'output/bundle';
const MAX_BYTECODE_BYTES = 6_000_000;
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const PREVIEW_SOURCE_PATTERN = /^(dev|test)\/|lokijs|\/react-native-web\//;

function runCommand(command, args) {
  execFileSync(command, args, { stdio: 'inherit' });
}

function createBundle(platform, bundlePath) {
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]);
  runCommand(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...args]);
}

function assertNoPreviewSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const previewSources = sources
    .map((source) => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter((source) => PREVIEW_SOURCE_PATTERN.test(source));
  if (previewSources.length > 0) {
    throw new Error(`${bundlePath} contains preview code: ${previewSources.join(', ')}`);
  }
}

/** Uses the flags of React Native's release builds. Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath) {
  const hermescPath = path.join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]);
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  return statSync(`${bundlePath}.hbc`).size;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  createBundle(platform, bundlePath);
  assertNoPreviewSources(bundlePath);
  const byteCount = compileBytecode(bundlePath);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`${platform} bytecode has ${byteCount} bytes; expected at most ${MAX_BYTECODE_BYTES}`);
  }
}
