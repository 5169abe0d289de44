import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/device/keyValueStorage';

export const browserStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
  multiSet: (entries) => setMany(entries),
  multiRemove: (names) => delMany([...names]),

  async multiGet(names) {
    const values = await getMany<string | undefined>([...names]);
    return names.map((name, index) => [name, values[index] ?? null]);
  },
};
