import { createStore, delMany, getMany, keys as listKeys, setMany } from "idb-keyval";
import type { KeyValueStorage } from "core/services/data-services";

// AsyncStorage uses localStorage in a browser, which is full at 5 MB.
const store = createStore("kithline", "values");

export const storage: KeyValueStorage = {
  async getMany(keys) {
    const values = await getMany<string | undefined>([...keys], store);
    return values.map((value) => value ?? null);
  },
  setMany: (entries) => setMany([...entries], store),
  removeMany: (keys) => delMany([...keys], store),
  listKeys: () => listKeys<string>(store),
};
