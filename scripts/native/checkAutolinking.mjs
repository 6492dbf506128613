import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, readText, runReactNative } from './project.mjs';

function hasPodspec(packageName) {
  const fileNames = readdirSync(path.join(PROJECT_ROOT, 'node_modules', packageName));
  return fileNames.some((fileName) => fileName.endsWith('.podspec'));
}

/** Checks that the CLI finds both projects, and links every native dependency on both platforms. */
export function checkAutolinking() {
  const config = JSON.parse(runReactNative(['config']));
  const nativePackageNames = Object.keys(JSON.parse(readText('package.json')).dependencies).filter(
    (packageName) => packageName !== 'react-native' && hasPodspec(packageName),
  );
  for (const platform of ['ios', 'android']) {
    assert.ok(config.project[platform], `The CLI found no ${platform} project`);
    for (const packageName of nativePackageNames) {
      const isLinked = config.dependencies[packageName]?.platforms[platform];
      assert.ok(isLinked, `${packageName} is not autolinked on ${platform}`);
    }
  }
}
