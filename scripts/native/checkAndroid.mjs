// Checks the Android project without the Android SDK. Run from the project root, with `ktlint` on PATH.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listElements, listFiles, MANIFEST_PATH, parseXml, SOURCE_DIRECTORY } from './androidFiles.mjs';
import { checkMergedManifest } from './androidManifest.mjs';

const PACKAGE_NAME = 'app.colorblocks.planner';
/** AppCompat defines the resources with this prefix. */
const LIBRARY_RESOURCE_PATTERN = /^\w+\/abc_/;
/** The notification adapter refers to this resource by name. */
const JAVASCRIPT_REFERENCES = ['drawable/ic_notification'];

const kotlinPaths = listFiles(`${SOURCE_DIRECTORY}/java`, '.kt');
const resourcePaths = ['res', 'res-icons'].flatMap((name) => listFiles(`${SOURCE_DIRECTORY}/${name}`));
const xmlPaths = [MANIFEST_PATH, ...resourcePaths.filter((filePath) => filePath.endsWith('.xml'))];

function listMatches(filePaths, pattern) {
  return filePaths.flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(pattern)]);
}

/** Returns the resources that `filePath` defines, as `type/name`. */
function listDefinedResources(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  return [...parseXml(filePath).childNodes]
    .filter((node) => node.tagName)
    .map((element) => `${element.tagName}/${element.getAttribute('name')}`);
}

function checkXmlSyntax() {
  xmlPaths.forEach(parseXml);
}

function checkResourceReferences() {
  const definitions = new Set(resourcePaths.flatMap(listDefinedResources));
  const references = new Set(
    [...listMatches(xmlPaths, /[">]@(\w+)\/(\w+)/g), ...listMatches(kotlinPaths, /\bR\.(\w+)\.(\w+)/g)]
      .map(([, type, name]) => `${type}/${name}`)
      .filter((reference) => !LIBRARY_RESOURCE_PATTERN.test(reference))
      .concat(JAVASCRIPT_REFERENCES),
  );
  assert.deepEqual(
    {
      undefinedResources: [...references].filter((reference) => !definitions.has(reference)),
      unusedResources: [...definitions].filter((definition) => !references.has(definition)),
    },
    { undefinedResources: [], unusedResources: [] },
  );
}

function listDeclaredClasses(kotlinPath) {
  const [[, packageName]] = listMatches([kotlinPath], /^package (\S+)/gm);
  return listMatches([kotlinPath], /^class (\w+)/gm).map(([, className]) => `${packageName}.${className}`);
}

function checkManifestClasses() {
  const declaredClasses = kotlinPaths.flatMap(listDeclaredClasses);
  const undeclaredClasses = listElements(parseXml(MANIFEST_PATH), ['*'])
    .map((element) => element.getAttribute('android:name'))
    .filter((name) => name?.startsWith('.') && !declaredClasses.includes(PACKAGE_NAME + name));
  assert.deepEqual(undeclaredClasses, []);
}

/** A resource name must be lower case, so the project holds renamed copies of the fonts. */
function checkFonts() {
  for (const fontPath of listFiles('assets/fonts', '.ttf')) {
    const resourceName = path.basename(fontPath).toLowerCase().replaceAll('-', '_');
    const resourcePath = `${SOURCE_DIRECTORY}/res/font/${resourceName}`;
    assert(
      readFileSync(fontPath).equals(readFileSync(resourcePath)),
      `${resourcePath} differs from ${fontPath}`,
    );
  }
}

function checkKotlinStyle() {
  const { error, status } = spawnSync('ktlint', ['--relative', ...kotlinPaths], { stdio: 'inherit' });
  assert(!error, `Failed to start ktlint: ${error?.code}; expected it on PATH`);
  assert(status === 0, `ktlint exited with status ${status}`);
}

for (const check of [
  checkXmlSyntax,
  checkResourceReferences,
  checkManifestClasses,
  checkFonts,
  checkMergedManifest,
  checkKotlinStyle,
]) {
  check();
  console.log(`Android: ${check.name} passed`);
}
