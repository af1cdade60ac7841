import { contactAliasCollection } from "@kithline/domain/contacts/aliases";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { suggestionCollection } from "@kithline/domain/exchange/suggestion";
import { goalCollection } from "@kithline/domain/goals/goal";
import type { RecordTransaction } from "@kithline/domain/sync/record-transaction";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { getTableColumns, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database";
import { defineStatement, runStatement } from "../../db/statements";
import { contactAliasesTable, contactsTable } from "../contacts/tables";
import { goalsTable } from "../goals/tables";
import { timelineEntriesTable } from "../timeline/tables";
import { suggestionsTable } from "./tables";

/** What saving a scan and running its triggers look up: collection, table, field and value name. */
const SCAN_LOOKUPS = [
  [timelineCollection, timelineEntriesTable, "id", "scanId"],
  [contactCollection, contactsTable, "id", "contactId"],
  [contactCollection, contactsTable, "linkedUserId", "memberId"],
  [contactAliasCollection, contactAliasesTable, "id", "contactId"],
  [suggestionCollection, suggestionsTable, "memberId", "memberId"],
  [goalCollection, goalsTable, "targetId", "contactId"],
  [goalCollection, goalsTable, "targetType", "targetType"],
] as const;

const existenceChecks = SCAN_LOOKUPS.map(
  ([, table, field, valueName]) => sql`EXISTS (
    SELECT FROM ${table} WHERE ${table.ownerId} = ${sql.placeholder("ownerId")}
      AND ${getTableColumns<PgTable>(table)[field]} = ${sql.placeholder(valueName)})`,
);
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
  ids: { scanId: string; contactId: string; memberId: string },
): Promise<void> {
  const values = { ownerId: records.ownerId, targetType: "circle", ...ids };
  const [row] = await runStatement<{ hasRows: boolean[] }>(db, selectExistence, values);
  SCAN_LOOKUPS.forEach(([collection, , field, valueName], index) => {
    if (row?.hasRows[index] === false)
      records.markEmptyLookup(collection, field, values[valueName]);
  });
}
