import * as SecureStore from "expo-secure-store";
import { storage } from "./storage";
import { tokenVault } from "./token-vault";

jest.mock("@react-native-async-storage/async-storage", () => {
  const mock = require("@react-native-async-storage/async-storage/jest/async-storage-mock");
  // The library refuses an empty list, and its mock does not.
  const multiSet = (entries: unknown[]) =>
    entries.length > 0 ? mock.multiSet(entries) : Promise.reject(new Error("Empty list"));
  return { ...mock, multiSet };
});
jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

test("storage returns values in key order, with null for a removed key", async () => {
  await storage.setMany(Object.entries({ a: "1", b: "2", c: "3" }));
  await storage.removeMany(["b"]);
  expect(await storage.getMany(["c", "b", "a"])).toEqual(["3", null, "1"]);
});

test("storage accepts an empty write", async () => {
  await expect(storage.setMany([])).resolves.toBeUndefined();
});

test("the token is readable until it is cleared", async () => {
  await tokenVault.saveToken("token");
  expect(await tokenVault.readToken()).toBe("token");
  await tokenVault.clearToken();
  expect(await tokenVault.readToken()).toBeNull();
});

test("the token has a key that SecureStore allows, and is kept out of backups", async () => {
  await tokenVault.saveToken("token");
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    "token",
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});
