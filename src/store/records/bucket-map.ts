const HASHED_SUFFIX_LENGTH = 6;

/** Decides where records are on disk. Keys are UUIDs, so their last characters are random. */
function getBucketIndex(key: string, bucketCount: number): number {
  let hash = 0;
  for (let index = Math.max(0, key.length - HASHED_SUFFIX_LENGTH); index < key.length; index += 1) {
    hash = hash * 31 + key.charCodeAt(index);
  }
  return hash % bucketCount;
}

const EMPTY_BUCKET: ReadonlyMap<string, never> = new Map<string, never>();

/** An immutable map whose updates copy only the buckets that they touch. */
export class BucketMap<Value> {
  private constructor(readonly buckets: readonly ReadonlyMap<string, Value>[]) {}

  static createEmpty<Value>(bucketCount: number): BucketMap<Value> {
    return new BucketMap(new Array<ReadonlyMap<string, Value>>(bucketCount).fill(EMPTY_BUCKET));
  }

  get(key: string): Value | undefined {
    return this.buckets[getBucketIndex(key, this.buckets.length)]?.get(key);
  }

  /** A value of `undefined` deletes its key. */
  applyUpdates(updates: ReadonlyMap<string, Value | undefined>): BucketMap<Value> {
    if (updates.size === 0) return this;
    const buckets = this.buckets.slice() as Map<string, Value>[];
    updates.forEach((value, key) => {
      const index = getBucketIndex(key, buckets.length);
      if (buckets[index] === this.buckets[index]) buckets[index] = new Map(buckets[index]);
      if (value === undefined) buckets[index]?.delete(key);
      else buckets[index]?.set(key, value);
    });
    return new BucketMap(buckets);
  }
}
