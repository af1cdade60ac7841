import { type Placeholder, type SQL, sql } from "drizzle-orm";
import { type AnyPgColumn, customType } from "drizzle-orm/pg-core";
import pg from "pg";

const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ) as (
  text: string,
) => Date;

const UTC_TIMESTAMP = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d{0,3})\d*\+00$/;

/** Converts PostgreSQL's `timestamptz` text to an ISO string. Text in UTC needs no `Date`. */
export function parseInstant(text: string): string {
  const [, date, time, fraction = ""] = UTC_TIMESTAMP.exec(text) ?? [];
  return date ? `${date}T${time}.${fraction.padEnd(3, "0")}Z` : parseTimestamp(text).toISOString();
}

/** A `timestamptz` column that reads as the ISO string that the API and devices use. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp with time zone",
  fromDriver: parseInstant,
});

/** Like `inArray`, with one array parameter, so it can be prepared and has no length limit. */
export function equalsAny(column: AnyPgColumn, values: readonly string[] | Placeholder): SQL {
  return sql`${column} = ANY(${Array.isArray(values) ? sql.param(values) : values})`;
}
