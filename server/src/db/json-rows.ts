import { getTableColumns, type SQL, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

/**
 * Selects rows of `table` from the JSON array in the placeholder `rows`, so that one prepared
 * insert serves any number of them. A missing field is NULL, not the column's default.
 */
export function selectJsonRows(table: PgTable): SQL {
  const columnTypes = Object.entries(getTableColumns(table)).map(
    ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`SELECT * FROM json_to_recordset(${sql.placeholder("rows")})
    AS r(${sql.join(columnTypes, sql`, `)})`;
}

/** Serializes the value of the placeholder `rows`. Nulls are left out, as parsing them is slow. */
export function serializeJsonRows(table: PgTable, rows: readonly object[]): string {
  const fields = Object.keys(getTableColumns(table));
  const sparseRows = (rows as Record<string, unknown>[]).map((row) => {
    const sparseRow: Record<string, unknown> = {};
    for (const field of fields) if (row[field] !== null) sparseRow[field] = row[field];
    return sparseRow;
  });
  return JSON.stringify(sparseRows);
}
