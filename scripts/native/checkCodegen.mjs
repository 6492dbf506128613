import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listPaths, readText, runReactNative } from './project.mjs';

const KOTLIN_DIRECTORY = 'android/app/src/main/java';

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

/** Returns each abstract method of a generated Java spec as the Kotlin declaration that overrides it. */
function listKotlinOverrides(javaSource) {
  return [...javaSource.matchAll(/public abstract void (\w+)\((.*)\);/g)].map(
    ([, methodName, parameters]) => {
      const kotlinParameters = parameters.replace(/(\w+) (\w+)/g, '$2: $1').replaceAll('boolean', 'Boolean');
      return `override fun ${methodName}(${kotlinParameters})`;
    },
  );
}

function checkKotlinModules(outputDirectory) {
  const packageSource = readFileBySuffix(KOTLIN_DIRECTORY, 'ColorBlocksPackage.kt');
  for (const modulePath of listPaths([KOTLIN_DIRECTORY], ['.kt']).filter((name) =>
    name.endsWith('Module.kt'),
  )) {
    const source = readText(modulePath);
    const [, className, specName] = /class (\w+)\(.*\) : (\w+Spec)\(/.exec(source);
    const overrides = listKotlinOverrides(readFileBySuffix(outputDirectory, `${specName}.java`));
    assert.notEqual(overrides.length, 0, `Codegen produced no abstract method in ${specName}`);
    for (const declaration of overrides) {
      assert.ok(source.includes(declaration), `${className} does not declare ${declaration}`);
    }
    assert.ok(packageSource.includes(`${specName}.NAME -> ${className}(`), `${className} is not registered`);
  }
}

/** Runs codegen for both platforms, and compares the generated interfaces with their implementations. */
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
    checkKotlinModules(outputDirectory);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
