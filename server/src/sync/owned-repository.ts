import { buildPage, type Page, type PageQuery } from "@kithline/domain/api/pagination";
import { createNotFoundError } from "@kithline/domain/errors";
import type { Collection, SyncedRecord } from "@kithline/domain/sync/collection";
import { and, eq, getTableColumns, gt, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import type { MemberContext } from "../context";
import { equalsAny } from "../db/columns";
import { type Database, definePreparedQuery } from "../db/database";
import type { Repository } from "./repository";

type OwnedTable = PgTable & { id: AnyPgColumn; ownerId: AnyPgColumn };

interface RowMapping<Item, Row> {
  toRecord(row: Row, context: MemberContext): Item;
  toRow(record: Item): Row;
}

export interface OwnedRepository<Item extends SyncedRecord> extends Required<Repository<Item>> {
  listPage(context: MemberContext, query: PageQuery, filter?: SQL): Promise<Page<Item>>;
}

/**
 * Stores a collection that is private to its owner in `table`. `mapping` is required only when the
 * table's columns differ from the record's fields.
 */
export function createOwnedRepository<Item extends SyncedRecord, Table extends OwnedTable>(
  collection: Collection<Item>,
  typedTable: Table,
  ...[mapping]: Table["$inferSelect"] extends Item ? [] : [RowMapping<Item, Table["$inferSelect"]>]
): OwnedRepository<Item> {
  const table: OwnedTable = typedTable;
  const isOwned = eq(table.ownerId, sql.placeholder("userId"));
  const getUpsertQuery = definePreparedQuery((db) => prepareUpsert(db, table, collection.name));
  const selectQueries = new Map(
    Object.entries(getTableColumns(table)).map(([field, column]) => [
      field,
      definePreparedQuery((db) =>
        db
          .select()
          .from(table)
          .where(and(isOwned, equalsAny(column, sql.placeholder("values"))))
          .prepare(`select_${collection.name}_by_${field}`),
      ),
    ]),
  );

  function convertRows(context: MemberContext, rows: Table["$inferSelect"][]): Item[] {
    return mapping
      ? rows.map((row) => mapping.toRecord(row, context))
      : (rows as unknown as Item[]);
  }

  const findBy: OwnedRepository<Item>["findBy"] = async (context, field, values) => {
    const getQuery = selectQueries.get(field);
    if (!getQuery) throw new Error(`The table of "${collection.name}" has no column "${field}"`);
    const rows = await getQuery(context.db).execute({ userId: context.userId, values });
    return convertRows(context, rows);
  };

  return {
    collection,
    findBy,
    load: (context, ids) => findBy(context, "id", ids),

    async listPage(context, { cursor, limit }, filter) {
      const isAfterCursor = cursor ? gt(table.id, cursor) : undefined;
      const rows = await context.db
        .select()
        .from(table)
        .where(and(eq(table.ownerId, context.userId), isAfterCursor, filter))
        .orderBy(table.id)
        .limit(limit + 1);
      return buildPage(convertRows(context, rows), limit, (record) => record.id);
    },

    async save({ db, userId }, changes) {
      // Removals go first, so that a merge can move a unique value to the surviving record.
      const removedIds = changes.flatMap(({ id, after }) => (after ? [] : id));
      if (removedIds.length > 0) {
        await db
          .delete(table)
          .where(and(eq(table.ownerId, userId), equalsAny(table.id, removedIds)));
      }
      const rows = changes.flatMap(({ after }) =>
        after ? { ...(mapping?.toRow(after) ?? after), ownerId: userId } : [],
      );
      if (rows.length === 0) return;
      const { rowCount } = await getUpsertQuery(db).execute({ rows: JSON.stringify(rows) });
      // A row is skipped only when its id belongs to another member.
      if (rowCount !== rows.length) throw createNotFoundError(collection.label);
    },
  };
}

interface UpsertQuery {
  execute(parameters: { rows: string }): Promise<{ rowCount: number | null }>;
}

/** The rows travel as one JSON parameter, so one prepared statement serves any number of them. */
function prepareUpsert(db: Database, table: OwnedTable, name: string): UpsertQuery {
  const columns = Object.entries(getTableColumns(table));
  const columnTypes = sql.join(
    columns.map(([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`),
    sql`, `,
  );
  const assignments = columns.map(
    ([field, column]) => [field, sql`excluded.${sql.identifier(column.name)}`] as const,
  );
  return db
    .insert(table)
    .select(sql`SELECT * FROM json_to_recordset(${sql.placeholder("rows")}) AS r(${columnTypes})`)
    .onConflictDoUpdate({
      target: table.id,
      set: Object.fromEntries(assignments),
      setWhere: sql`${table.ownerId} = excluded.${sql.identifier(table.ownerId.name)}`,
    })
    .prepare(`upsert_${name}`);
}
