import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listPaths, readText, runReactNative } from './project.mjs';

const { codegenConfig } = JSON.parse(readText('package.json'));

function readFileBySuffix(directory, suffix) {
  const filePath = listPaths([directory], [path.extname(suffix)]).find((candidate) =>
    candidate.endsWith(suffix),
  );
  assert.ok(filePath, `No path in ${directory} ends with ${suffix}`);
  return readText(filePath);
}

/** Returns the instance method signatures of Objective-C `source`, without whitespace. */
function listSignatures(source) {
  return (source.match(/^- \([^;{]+/gm) ?? []).map((signature) => signature.replace(/\s/g, ''));
}

function checkAdapter(moduleName, className, header) {
  const protocol = new RegExp(`@protocol ${moduleName}Spec [^]*?@end`).exec(header)?.[0];
  assert.ok(protocol, `Codegen produced no protocol ${moduleName}Spec`);
  const implementedSignatures = listSignatures(readFileBySuffix('ios/ColorBlocks', `${className}.mm`));
  for (const signature of listSignatures(protocol)) {
    assert.ok(implementedSignatures.includes(signature), `${className} does not implement ${signature}`);
  }
}

/** Runs codegen for both platforms, and compares the generated iOS protocols with their adapters. */
export function checkCodegen() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'codegen-'));
  try {
    const log = runReactNative(['codegen', '--platform', 'all', '--outputPath', outputDirectory]);
    // Codegen logs an error and still exits with code 0.
    assert.doesNotMatch(log, /Error:/);
    const header = readFileBySuffix(outputDirectory, `${codegenConfig.name}/${codegenConfig.name}.h`);
    for (const [moduleName, className] of Object.entries(codegenConfig.ios.modulesProvider)) {
      checkAdapter(moduleName, className, header);
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
