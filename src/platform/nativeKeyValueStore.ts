import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../services/KeyValueStore';

export function createNativeKeyValueStore(): KeyValueStore {
  const storage = createMMKV();
  return { getString: (key) => storage.getString(key), setString: (key, value) => storage.set(key, value) };
}
