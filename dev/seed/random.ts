import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

export interface Random {
  /** Returns an integer from 0 up to, but not including, `limit`. */
  pickInteger(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const pickInteger = (limit: number): number => uniformInt(generator, 0, limit - 1);
  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(items.length)] as Item,
  };
}
