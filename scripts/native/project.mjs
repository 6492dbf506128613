import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const IOS_SOURCE_DIRECTORIES = ['ios/ColorBlocks', 'ios/ColorBlocksWidgets', 'ios/Shared'];

/** All paths in these scripts are relative to `PROJECT_ROOT`. */
export function readText(filePath) {
  return readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

/** Returns the files and directories under `directories` whose names end with one of `extensions`. */
export function listPaths(directories, extensions) {
  return directories
    .flatMap((directory) =>
      readdirSync(path.resolve(PROJECT_ROOT, directory), { recursive: true }).map((name) =>
        path.join(directory, name),
      ),
    )
    .filter((filePath) => extensions.includes(path.extname(filePath)))
    .sort();
}

/** Runs the React Native CLI and returns its standard output. Throws if the exit code is not 0. */
export function runReactNative(args) {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
}
