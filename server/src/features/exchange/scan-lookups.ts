import { mutualCirclesCollection } from "@kithline/domain/circles/mutual-circles";
import { contactAliasCollection } from "@kithline/domain/contacts/aliases";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { suggestionCollection } from "@kithline/domain/exchange/suggestion";
import { goalCollection } from "@kithline/domain/goals/goal";
import type { Collection } from "@kithline/domain/sync/collection";
import type { RecordTransaction } from "@kithline/domain/sync/record-transaction";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { getTableColumns, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database";
import { defineStatement, runStatement } from "../../db/statements";
import { circleMembersTable } from "../circles/tables";
import { contactAliasesTable, contactsTable } from "../contacts/tables";
import { goalsTable } from "../goals/tables";
import { timelineEntriesTable } from "../timeline/tables";
import { suggestionsTable } from "./tables";

interface ScanIds {
  scanId: string;
  contactId: string;
  memberId: string;
}

interface ScanLookup {
  collection: Collection;
  field: string;
  valueName: keyof ScanIds | "targetType";
  /** Must select a row whenever the repository would return a record. */
  query: SQL;
}

const ownerId = sql.placeholder("ownerId");

function buildOwnedLookup(
  collection: Collection,
  table: PgTable & { ownerId: AnyPgColumn },
  field: string,
  valueName: ScanLookup["valueName"],
): ScanLookup {
  const query = sql`SELECT FROM ${table} WHERE ${table.ownerId} = ${ownerId}
    AND ${getTableColumns(table)[field]} = ${sql.placeholder(valueName)}`;
  return { collection, field, valueName, query };
}

/** What saving a scan and running its triggers look up. */
const SCAN_LOOKUPS: readonly ScanLookup[] = [
  buildOwnedLookup(timelineCollection, timelineEntriesTable, "id", "scanId"),
  buildOwnedLookup(contactCollection, contactsTable, "id", "contactId"),
  buildOwnedLookup(contactCollection, contactsTable, "linkedUserId", "memberId"),
  buildOwnedLookup(contactAliasCollection, contactAliasesTable, "id", "contactId"),
  buildOwnedLookup(suggestionCollection, suggestionsTable, "memberId", "memberId"),
  buildOwnedLookup(goalCollection, goalsTable, "targetId", "contactId"),
  buildOwnedLookup(goalCollection, goalsTable, "targetType", "targetType"),
  {
    collection: mutualCirclesCollection,
    field: "id",
    valueName: "memberId",
    query: sql`SELECT FROM ${circleMembersTable} AS own
      JOIN ${circleMembersTable} AS other USING (circle_id)
      WHERE own.user_id = ${ownerId} AND other.user_id = ${sql.placeholder("memberId")}`,
  },
];

const existenceChecks = SCAN_LOOKUPS.map(({ query }) => sql`EXISTS (${query})`);
const selectExistence = defineStatement(
  "select_scan_lookups",
  sql`SELECT json_build_array(${sql.join(existenceChecks, sql`, `)}) AS "hasRows"`,
);

/**
 * For a first meeting, the look-ups all find nothing. One query tells `records` which of them it
 * can skip. A look-up that is missing from the list only costs its own round trip.
 */
export async function markEmptyScanLookups(
  db: Database,
  records: RecordTransaction,
  ids: ScanIds,
): Promise<void> {
  const values = { ownerId: records.ownerId, targetType: "circle", ...ids };
  const [row] = await runStatement<{ hasRows: boolean[] }>(db, selectExistence, values);
  SCAN_LOOKUPS.forEach(({ collection, field, valueName }, index) => {
    if (row?.hasRows[index] === false)
      records.markEmptyLookup(collection, field, values[valueName]);
  });
}
