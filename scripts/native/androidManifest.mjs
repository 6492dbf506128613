import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';

import { listElements, listFiles, MANIFEST_PATH, parseXml } from './androidFiles.mjs';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // Sync resumes on reconnect.
  'android.permission.INTERNET', // Sync.
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED', // Notifications are rescheduled after a reboot.
  'android.permission.SCHEDULE_EXACT_ALARM', // Notifications and widget refreshes.
  'android.permission.VIBRATE', // Haptics and notifications.
  'android.permission.WAKE_LOCK', // WorkManager, which runs Glance sessions.
];

const EXPECTED_EXPORTED_COMPONENTS = ['.MainActivity'];

const COMPONENT_TAG_NAMES = ['activity', 'activity-alias', 'provider', 'receiver', 'service'];

function listLibraryManifestPaths() {
  const output = execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config']);
  return Object.values(JSON.parse(output).dependencies)
    .map((dependency) => dependency.platforms.android?.sourceDir)
    .filter(Boolean)
    .flatMap((directory) => listFiles(directory, 'AndroidManifest.xml'))
    .filter((filePath) => /[\\/]main[\\/]AndroidManifest\.xml$/.test(filePath));
}

/** Applies the merge rules that the app uses: its own element replaces a library's, or removes it. */
function mergeElements(manifests, tagNames) {
  const elements = manifests.flatMap((manifest) => listElements(manifest, tagNames));
  const elementByName = new Map(elements.map((element) => [element.getAttribute('android:name'), element]));
  return [...elementByName.values()].filter((element) => element.getAttribute('tools:node') !== 'remove');
}

function isExported(component) {
  return component.hasAttribute('android:exported')
    ? component.getAttribute('android:exported') !== 'false'
    : listElements(component, ['intent-filter']).length > 0;
}

function listNames(elements) {
  return elements.map((element) => element.getAttribute('android:name')).sort();
}

/** Covers the app's manifest and those of its npm packages. The manifests of Maven artifacts need a Gradle build. */
export function checkMergedManifest() {
  const manifests = [...listLibraryManifestPaths(), MANIFEST_PATH].map(parseXml);
  const permissions = mergeElements(manifests, ['uses-permission', 'uses-permission-sdk-23']);
  const exportedComponents = mergeElements(manifests, COMPONENT_TAG_NAMES).filter(isExported);
  assert.deepEqual(listNames(permissions), EXPECTED_PERMISSIONS);
  assert.deepEqual(listNames(exportedComponents), EXPECTED_EXPORTED_COMPONENTS);
}
