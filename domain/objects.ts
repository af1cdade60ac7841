import { dequal } from "dequal/lite";

/** Applies a partial update in which `undefined` means "leave unchanged" and `null` clears. */
export function applyPatch<Value extends object>(value: Value, patch: Partial<Value>): Value {
  const patchedValue = { ...value };
  for (const field in patch) {
    const fieldValue = patch[field];
    if (fieldValue !== undefined) patchedValue[field] = fieldValue;
  }
  return patchedValue;
}

/** Keeps the first item for each key. */
export function deduplicateBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

/** `Map.groupBy`, which Node 20 and Hermes lack. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) getOrInsert(groups, getKey(item), () => []).push(item);
  return groups;
}

export function getOrInsert<Key, Value>(
  map: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  createValue: () => NoInfer<Value>,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_unused, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns only what differs, so that two devices that edit different fields both win. */
export function pickChangedFields<Patch extends object>(
  original: object,
  edited: Patch,
): Partial<Patch> {
  const changedEntries = Object.entries(edited).filter(
    ([field, value]) => !dequal(value, (original as Record<string, unknown>)[field]),
  );
  return Object.fromEntries(changedEntries) as Partial<Patch>;
}
