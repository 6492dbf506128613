import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

export const SOURCE_DIRECTORY = 'android/app/src/main';
export const MANIFEST_PATH = `${SOURCE_DIRECTORY}/AndroidManifest.xml`;

export function listFiles(directory, extension = '') {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name.endsWith(extension))
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** Returns the root element. Throws if the file is not well-formed. */
export function parseXml(filePath) {
  try {
    const parser = new DOMParser({ onError: onWarningStopParsing });
    return parser.parseFromString(readFileSync(filePath, 'utf8').trim(), 'text/xml').documentElement;
  } catch (error) {
    throw new Error(`Malformed XML in ${filePath}`, { cause: error });
  }
}

export function listElements(root, tagNames) {
  return tagNames.flatMap((tagName) => [...root.getElementsByTagName(tagName)]);
}
