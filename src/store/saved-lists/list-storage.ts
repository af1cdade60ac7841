import type { KeyValueStorage } from "core/services/data-services";
import { buildKeyPrefix, listKeysWithPrefix, parseJsonOrNull } from "store/sync/storage-format";
import { getListKey, type SavedList, type SavedListsByKey } from "./saved-list";

// The replica's area is deleted whenever a session ends, which removes these keys too.
function buildListPrefix(userId: string): string {
  return `${buildKeyPrefix(userId, "replica")}savedLists/`;
}

function isSavedList(value: unknown): value is SavedList {
  return Array.isArray((value as Partial<SavedList> | null)?.items);
}

export async function readSavedLists(
  storage: KeyValueStorage,
  userId: string,
): Promise<SavedListsByKey> {
  const values = await storage.getMany(await listKeysWithPrefix(storage, buildListPrefix(userId)));
  const lists = values.map(parseJsonOrNull).filter(isSavedList);
  return Object.fromEntries(lists.map((list) => [getListKey(list), list]));
}

export async function writeListChanges(
  storage: KeyValueStorage,
  userId: string,
  previousLists: SavedListsByKey,
  lists: SavedListsByKey,
): Promise<void> {
  const prefix = buildListPrefix(userId);
  const removedKeys = Object.keys(previousLists).filter((key) => !lists[key]);
  const changedKeys = Object.keys(lists).filter((key) => lists[key] !== previousLists[key]);
  // Both start at once, so that neither can follow the deletion at the end of the session.
  await Promise.all([
    storage.removeMany(removedKeys.map((key) => prefix + key)),
    storage.setMany(changedKeys.map((key) => [prefix + key, JSON.stringify(lists[key])])),
  ]);
}
