import type {CacheStorage, SecureStorage} from '../../src/services/device/types';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** Like Android's storage, it refuses a value over 2 MB. */
export function createMemoryCacheStorage(): CacheStorage & {rows: Map<string, string>} {
  const rows = new Map<string, string>();
  return {
    rows,
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries)) {
        if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
          throw new Error(`value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
        }
        rows.set(key, value);
      }
    },
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
  };
}

export function createMemorySecureStorage(): SecureStorage {
  const secrets = new Map<string, string>();
  return {
    getSecret: async key => secrets.get(key) ?? null,
    setSecret: async (key, value) => {
      secrets.set(key, value);
    },
    removeSecret: async key => {
      secrets.delete(key);
    },
  };
}
