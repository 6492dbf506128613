// The subset of react-native-file-access that the adapters use, on a temporary directory. Where iOS and
// Android differ, it has the stricter behavior.
import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'color-blocks-files-'));

export const Dirs = {
  CacheDir: path.join(rootDirectory, 'Library/Caches'),
  DocumentDir: path.join(rootDirectory, 'Documents'),
  LibraryDir: path.join(rootDirectory, 'Library'),
};

export function createDirectories() {
  Object.values(Dirs).forEach((directory) => fs.mkdirSync(directory, { recursive: true }));
}

export function deleteDirectories() {
  fs.rmSync(rootDirectory, { recursive: true, force: true });
}

function toPath(pathOrUri) {
  return pathOrUri.startsWith('file://') ? decodeURI(pathOrUri.slice('file://'.length)) : pathOrUri;
}

export const FileSystem = {
  exists: async (filePath) => fs.existsSync(filePath),
  stat: async (filePath) => ({ size: fs.statSync(toPath(filePath)).size }),
  ls: async (directory) => fs.readdirSync(directory),
  unlink: (filePath) => fs.promises.unlink(filePath),
  cp: (source, target) => fs.promises.copyFile(source, target, fs.constants.COPYFILE_EXCL),
  mv: async (source, target) => fs.renameSync(source, target),
  writeFile: async (filePath, text) => fs.writeFileSync(filePath, text),
  appendFile: async (filePath, text) => fs.appendFileSync(filePath, text),
  readFile: async (filePath, encoding = 'utf8') => fs.readFileSync(toPath(filePath)).toString(encoding),

  async mkdir(directory) {
    if (fs.mkdirSync(directory, { recursive: true }) === undefined) {
      throw new Error(`EEXIST: ${directory}`);
    }
  },

  async concatFiles(source, target) {
    const bytes = fs.readFileSync(source);
    fs.appendFileSync(target, bytes);
    return bytes.length;
  },

  /** Android pads a short read with zero bytes. */
  async readFileChunk(filePath, offset, length, encoding) {
    const chunk = Buffer.alloc(length);
    const descriptor = fs.openSync(filePath);
    fs.readSync(descriptor, chunk, 0, length, offset);
    fs.closeSync(descriptor);
    return chunk.toString(encoding);
  },
};
