import { type Placeholder, type SQL, sql } from "drizzle-orm";
import { type AnyPgColumn, customType } from "drizzle-orm/pg-core";
import pg from "pg";

const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ) as (
  text: string,
) => Date;

/** A `timestamptz` column that reads as the ISO string that the API and devices use. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp with time zone",
  fromDriver: (text) => parseTimestamp(text).toISOString(),
});

/** Like `inArray`, with one array parameter, so it can be prepared and has no length limit. */
export function equalsAny(column: AnyPgColumn, values: readonly string[] | Placeholder): SQL {
  return sql`${column} = ANY(${Array.isArray(values) ? sql.param(values) : values})`;
}
