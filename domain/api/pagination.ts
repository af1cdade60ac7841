import * as z from "zod";
import { formatLimit, LIMITS } from "../limits";
import { idSchema } from "../validation";

export interface Page<Item> {
  items: Item[];
  /** The `cursor` of the following page, or `null` on the last page. */
  next: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), next: z.string().nullable() });
}

/** The query of a list in id order. */
export const pageQuerySchema = z.object({
  cursor: idSchema.optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.pageSize, `A page holds at most ${formatLimit(LIMITS.pageSize)} items.`)
    .default(1_000),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

/** Builds a page from a query that selected `limit + 1` rows. */
export function buildPage<Item>(
  rows: Item[],
  limit: number,
  getCursor: (lastItem: Item) => string,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, next: lastItem && rows.length > limit ? getCursor(lastItem) : null };
}
