import type { FileStore } from '../src/services/FileStore';

export function createPreviewFileStore(_options: { isPersistent: boolean }): FileStore {
  return {};
}
