import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { pick, saveDocuments } from '@react-native-documents/picker';

import { nativeFileStore } from '../../src/platform/nativeFileStore';
import { createDirectories, deleteDirectories, Dirs, FileSystem } from '../support/nodeFileAccess';

jest.mock('react-native-file-access', () => require('../support/nodeFileAccess'));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));

const CANCELLATION = { code: 'OPERATION_CANCELED' };

beforeEach(createDirectories);

afterEach(() => {
  jest.restoreAllMocks();
  deleteDirectories();
});

describe('the backup directory', () => {
  it('is empty before the first backup', async () => {
    expect(await nativeFileStore.listBackups()).toEqual([]);
  });

  it('returns the chunks of a backup as one text', async () => {
    await nativeFileStore.writeBackup('a.json', ['🧘 ', 'שלום']);

    expect(await nativeFileStore.readBackup('a.json')).toBe('🧘 שלום');
  });

  it('lists what was written and not deleted', async () => {
    await nativeFileStore.writeBackup('a.json', ['a']);
    await nativeFileStore.writeBackup('b.json', ['b']);

    await nativeFileStore.deleteBackup('a.json');

    expect(await nativeFileStore.listBackups()).toEqual(['b.json']);
  });

  it('is outside the Documents directory', async () => {
    await nativeFileStore.writeBackup('a.json', ['a']);

    expect(fs.readdirSync(Dirs.DocumentDir)).toEqual([]);
  });

  it('does not list a backup whose write failed without an error, as on a full iOS disk', async () => {
    jest.spyOn(FileSystem, 'concatFiles').mockResolvedValueOnce(5);

    await expect(nativeFileStore.writeBackup('a.json', ['first', 'second'])).rejects.toThrow(
      'Incomplete write',
    );
    expect(await nativeFileStore.listBackups()).toEqual([]);
  });
});

describe('exportFile', () => {
  it('passes a complete file to the save dialog', async () => {
    let savedText;
    saveDocuments.mockImplementation(async ({ sourceUris }) => {
      savedText = fs.readFileSync(fileURLToPath(sourceUris[0]), 'utf8');
      return [{ error: null }];
    });

    expect(await nativeFileStore.exportFile('a.json', ['one', 'two'])).toBe(true);
    expect(savedText).toBe('onetwo');
  });

  it('resolves with false when the dialog is cancelled', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);

    expect(await nativeFileStore.exportFile('a.json', ['one'])).toBe(false);
  });

  it('rejects when the dialog reports a write error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No space left' }]);

    await expect(nativeFileStore.exportFile('a.json', ['one'])).rejects.toThrow('No space left');
  });

  it('leaves no temporary file', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);

    await nativeFileStore.exportFile('a.json', ['one']);

    expect(fs.readdirSync(Dirs.CacheDir)).toEqual([]);
  });
});

describe('pickFile', () => {
  function pickDocument(size) {
    fs.writeFileSync(`${Dirs.CacheDir}/my plans.json`, 'text');
    pick.mockResolvedValue([{ uri: `file://${Dirs.CacheDir}/my%20plans.json`, name: 'my plans.json', size }]);
    return nativeFileStore.pickFile();
  }

  it('reads the picked document', async () => {
    const file = await pickDocument(4);

    expect(await file.readText()).toBe('text');
  });

  it('reads the size from the file when the provider reports none', async () => {
    expect(await pickDocument(null)).toMatchObject({ name: 'my plans.json', sizeBytes: 4 });
  });

  it('resolves with null when the picker is cancelled', async () => {
    pick.mockRejectedValue(CANCELLATION);

    expect(await nativeFileStore.pickFile()).toBeNull();
  });
});
