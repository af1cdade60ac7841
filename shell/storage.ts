import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "core/services/data-services";

export const storage: KeyValueStorage = {
  getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
  // AsyncStorage rejects an empty list.
  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  listKeys: () => AsyncStorage.getAllKeys(),
};
