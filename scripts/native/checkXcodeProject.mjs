import { parse as parseProject } from '@bacons/xcode/json';
import assert from 'node:assert/strict';
import path from 'node:path';
import { parse as parsePlist } from 'plist';

import { IOS_SOURCE_DIRECTORIES, listPaths, readText } from './project.mjs';

const APP_TARGET_NAME = 'ColorBlocks';
const WIDGET_TARGET_NAME = 'ColorBlocksWidgets';
const PLUGINS_SUBDIRECTORY_SPEC = 13;

/** Returns the `[id, path]` pairs of the file references under the group `id`. */
function listFileReferences(objects, id, parentPath) {
  const object = objects[id];
  const objectPath = path.join(object.sourceTree === '<group>' ? parentPath : '', object.path ?? '');
  return object.isa === 'PBXGroup'
    ? object.children.flatMap((childId) => listFileReferences(objects, childId, objectPath))
    : [[id, objectPath]];
}

function readTarget(targetName) {
  const { objects, rootObject } = parseProject(readText('ios/ColorBlocks.xcodeproj/project.pbxproj'));
  const project = objects[rootObject];
  const pathById = new Map(listFileReferences(objects, project.mainGroup, 'ios'));
  const resolveIds = (ids) => ids.map((id) => objects[id]);
  const target = resolveIds(project.targets).find(({ name }) => name === targetName);
  assert.ok(target, `The Xcode project has no target ${targetName}`);

  const listPhaseFiles = (isMatch) =>
    resolveIds(target.buildPhases)
      .filter(isMatch)
      .flatMap((phase) => resolveIds(phase.files))
      .map(({ fileRef }) => pathById.get(fileRef))
      .sort();
  const configurations = resolveIds(objects[target.buildConfigurationList].buildConfigurations);
  return {
    sources: listPhaseFiles((phase) => phase.isa === 'PBXSourcesBuildPhase'),
    resources: listPhaseFiles((phase) => phase.isa === 'PBXResourcesBuildPhase'),
    embeddedExtensions: listPhaseFiles((phase) => phase.dstSubfolderSpec === PLUGINS_SUBDIRECTORY_SPEC),
    dependencyNames: resolveIds(target.dependencies).map((dependency) => objects[dependency.target].name),
    buildSettings: configurations.map(({ buildSettings }) => buildSettings),
  };
}

function readEntitlements(targetName) {
  return parsePlist(readText(`ios/${targetName}/${targetName}.entitlements`));
}

/** A target owns the files in its own directory and in ios/Shared, and the fonts. */
function checkTargetFiles(targetName) {
  const target = readTarget(targetName);
  const directory = `ios/${targetName}`;
  assert.deepEqual(target.sources, listPaths([directory, 'ios/Shared'], ['.swift', '.m', '.mm']));
  assert.deepEqual(
    target.resources,
    listPaths([directory, 'assets/fonts'], ['.xcassets', '.xcprivacy', '.ttf']),
  );
  for (const settings of target.buildSettings) {
    assert.deepEqual([`ios/${settings.CODE_SIGN_ENTITLEMENTS}`], listPaths([directory], ['.entitlements']));
    assert.equal(`ios/${settings.INFOPLIST_FILE}`, `${directory}/Info.plist`);
  }
}

function checkTargetPlists(targetName) {
  const fontNames = listPaths(['assets/fonts'], ['.ttf']).map((fontPath) => path.basename(fontPath));
  assert.deepEqual(parsePlist(readText(`ios/${targetName}/Info.plist`)).UIAppFonts.sort(), fontNames);
  const privacyManifest = parsePlist(readText(`ios/${targetName}/PrivacyInfo.xcprivacy`));
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
}

function checkEmbedding() {
  const app = readTarget(APP_TARGET_NAME);
  assert.deepEqual(app.embeddedExtensions, [`${WIDGET_TARGET_NAME}.appex`]);
  assert.deepEqual(app.dependencyNames, [WIDGET_TARGET_NAME]);
  assert.deepEqual(
    readTarget(WIDGET_TARGET_NAME).buildSettings.map((settings) => settings.PRODUCT_BUNDLE_IDENTIFIER),
    app.buildSettings.map((settings) => `${settings.PRODUCT_BUNDLE_IDENTIFIER}.widgets`),
  );
}

/** An id that Swift uses without its entitlement fails only at run time, and for iCloud with a crash. */
function checkEntitlements() {
  const swiftSource = listPaths(IOS_SOURCE_DIRECTORIES, ['.swift']).map(readText).join('\n');
  const groupIds = swiftSource.match(/(?<=")group\.[^"]+/g);
  const containerIds = swiftSource.match(/(?<=")iCloud\.[^"]+/g);
  const appEntitlements = readEntitlements(APP_TARGET_NAME);
  assert.deepEqual(appEntitlements['com.apple.security.application-groups'], groupIds);
  assert.deepEqual(readEntitlements(WIDGET_TARGET_NAME)['com.apple.security.application-groups'], groupIds);
  assert.deepEqual(appEntitlements['com.apple.developer.icloud-container-identifiers'], containerIds);
}

export function checkXcodeProject() {
  for (const targetName of [APP_TARGET_NAME, WIDGET_TARGET_NAME]) {
    checkTargetFiles(targetName);
    checkTargetPlists(targetName);
  }
  checkEmbedding();
  checkEntitlements();
}
