import {
  fillPlaceholders,
  getTableColumns,
  type Query,
  type SQL,
  sql,
  type SQLWrapper,
} from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { PgDialect, type PgTable } from "drizzle-orm/pg-core";
import pg from "pg";
import { parseInstant } from "./columns";
import type { Database } from "./database";

/** SQL that Drizzle has built and pg runs. With a `name`, each connection prepares it once. */
export interface Statement extends Query {
  name?: string;
}

export type NamedStatement = Statement & { name: string };

export type PlaceholderValues = Record<string, unknown>;

/** Builds queries for `defineStatement`. It has no connection. */
export const queryBuilder = drizzle.mock();

const dialect = new PgDialect();
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseInstant);

export function buildStatement(query: SQLWrapper): Statement {
  return dialect.sqlToQuery(query.getSQL());
}

export function defineStatement(name: string, query: SQLWrapper): NamedStatement {
  return { ...buildStatement(query), name };
}

/** Selects `columns` of `table` under their field names. */
export function selectFieldsFrom(table: PgTable, columns = getTableColumns(table)): SQL {
  const fields = Object.entries(columns).map(
    ([field, column]) => sql`${column} AS ${sql.identifier(field)}`,
  );
  return sql`SELECT ${sql.join(fields, sql`, `)} FROM ${table}`;
}

/** Returns the rows as pg builds them. Drizzle's row mapping doubles the cost of a large result. */
export async function runStatement<Row extends object>(
  db: Database,
  statement: Statement,
  placeholderValues: PlaceholderValues = {},
): Promise<Row[]> {
  const { $client: connection } = db as Database & { $client: pg.Pool | pg.PoolClient };
  const { rows } = await connection.query<Row>({
    name: statement.name,
    text: statement.sql,
    values: fillPlaceholders(statement.params, placeholderValues),
    types: typeParsers,
  });
  return rows;
}
