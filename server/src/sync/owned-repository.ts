import { buildPage, type Page, type PageQuery } from "@kithline/domain/api/pagination";
import { createNotFoundError } from "@kithline/domain/errors";
import type { Collection, SyncedRecord } from "@kithline/domain/sync/collection";
import { and, eq, getTableColumns, gt, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import type { MemberContext } from "../context";
import { equalsAny } from "../db/columns";
import { selectJsonRows, serializeJsonRows } from "../db/json-rows";
import {
  buildStatement,
  defineStatement,
  queryBuilder,
  selectFieldsFrom,
  runStatement,
} from "../db/statements";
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
  type Row = Table["$inferSelect"];
  const table: OwnedTable = typedTable;
  const isOwned = eq(table.ownerId, sql.placeholder("userId"));
  const selectWhere = (condition: SQL | undefined, ownerCondition = isOwned): SQL =>
    sql`${selectFieldsFrom(table)} WHERE ${and(ownerCondition, condition)}`;
  const upsertRows = defineStatement(`upsert_${collection.name}`, buildUpsert(table));
  // No index serves this comparison. With `isOwned`, the planner assumes an account of average
  // size, and reads all of a large one's rows for each list of ids.
  const isOwnedUnindexed = sql`${table.ownerId} IS NOT DISTINCT FROM ${sql.placeholder("userId")}`;
  const selectStatements = new Map(
    Object.entries(getTableColumns(table)).map(([field, column]) => {
      const name = `select_${collection.name}_by_${field}`;
      const byValue = defineStatement(name, selectWhere(eq(column, sql.placeholder("value"))));
      // Unnamed, because a cached plan suits only one length of list and one size of table.
      const byValues = buildStatement(
        selectWhere(
          equalsAny(column, sql.placeholder("values")),
          column === table.id ? isOwnedUnindexed : isOwned,
        ),
      );
      return [field, { byValue, byValues }];
    }),
  );

  function convertRows(context: MemberContext, rows: Row[]): Item[] {
    return mapping
      ? rows.map((row) => mapping.toRecord(row, context))
      : (rows as unknown as Item[]);
  }

  const findBy: OwnedRepository<Item>["findBy"] = async (context, field, values) => {
    const statements = selectStatements.get(field);
    if (!statements) throw new Error(`The table of "${collection.name}" has no column "${field}"`);
    const { db, userId } = context;
    const rows = await (values.length === 1
      ? runStatement<Row>(db, statements.byValue, { userId, value: values[0] })
      : runStatement<Row>(db, statements.byValues, { userId, values }));
    return convertRows(context, rows);
  };

  return {
    collection,
    findBy,
    load: (context, ids) => findBy(context, "id", ids),

    async listPage(context, { cursor, limit }, filter) {
      const isAfterCursor = cursor ? gt(table.id, cursor) : undefined;
      const statement = buildStatement(
        sql`${selectWhere(and(isAfterCursor, filter))} ORDER BY ${table.id} LIMIT ${limit + 1}`,
      );
      const rows = await runStatement<Row>(context.db, statement, { userId: context.userId });
      return buildPage(convertRows(context, rows), limit, (record) => record.id);
    },

    async save({ db, userId, batch }, changes) {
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
      batch.add({
        statement: upsertRows,
        values: { rows: serializeJsonRows(table, rows) },
        checkRows(savedRows) {
          // A row is skipped only when its id belongs to another member.
          if (savedRows.length !== rows.length) throw createNotFoundError(collection.label);
        },
      });
    },
  };
}

/** The rows travel as one JSON parameter, so one prepared statement serves any number of them. */
function buildUpsert(table: OwnedTable): SQLWrapper {
  const assignments = Object.entries(getTableColumns(table)).map(
    ([field, column]) => [field, sql`excluded.${sql.identifier(column.name)}`] as const,
  );
  return queryBuilder
    .insert(table)
    .select(selectJsonRows(table))
    .onConflictDoUpdate({
      target: table.id,
      set: Object.fromEntries(assignments),
      setWhere: sql`${table.ownerId} = excluded.${sql.identifier(table.ownerId.name)}`,
    })
    .returning({ isSaved: sql`true`.as("isSaved") });
}
