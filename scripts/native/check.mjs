// Checks the native projects as far as is possible without Xcode or the Android SDK.
// Install its parsers first: npm ci --prefix scripts/native --ignore-scripts
import { execFileSync } from 'node:child_process';

import { checkAutolinking } from './checkAutolinking.mjs';
import { checkCodegen } from './checkCodegen.mjs';
import { checkSwiftSyntax } from './checkSwiftSyntax.mjs';
import { checkXcodeProject } from './checkXcodeProject.mjs';
import { PROJECT_ROOT } from './project.mjs';

function checkAndroid() {
  execFileSync(process.execPath, ['scripts/native/checkAndroid.mjs'], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
  });
}

for (const check of [checkCodegen, checkAutolinking, checkSwiftSyntax, checkXcodeProject, checkAndroid]) {
  try {
    check();
    console.log(`PASS ${check.name}`);
  } catch (error) {
    console.error(`FAIL ${check.name}\n${error.stack}`);
    process.exitCode = 1;
  }
}
