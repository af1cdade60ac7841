import { type Suggestion, suggestionCollection } from "@kithline/domain/exchange/suggestion";
import { and, eq, sql } from "drizzle-orm";
import { equalsAny } from "../../db/columns";
import { definePreparedQuery } from "../../db/database";
import type { Repository } from "../../sync/repository";
import type { Write } from "../../sync/write";
import { loadCards } from "../profile/cards";
import { suggestionsTable } from "./tables";

function createLoader(field: "id" | "memberId"): Repository<Suggestion>["load"] {
  const isOwned = eq(suggestionsTable.ownerId, sql.placeholder("userId"));
  const getQuery = definePreparedQuery((db) =>
    db
      .select()
      .from(suggestionsTable)
      .where(and(isOwned, equalsAny(suggestionsTable[field], sql.placeholder("values"))))
      .prepare(`select_suggestions_by_${field}`),
  );

  return async (context, values) => {
    const rows = await getQuery(context.db).execute({ userId: context.userId, values });
    if (rows.length === 0) return [];
    const memberIds = rows.flatMap((row) => row.memberId ?? []);
    const cards = await loadCards(context, memberIds, "granted");
    return rows.flatMap(({ formDetails, ...row }) => {
      const details = row.memberId ? cards.get(row.memberId) : formDetails;
      return details ? { ...row, details } : [];
    });
  };
}

const loadByMemberIds = createLoader("memberId");

export const suggestionRepository: Repository<Suggestion> = {
  collection: suggestionCollection,
  load: createLoader("id"),
  findBy: (context, _index, memberIds) => loadByMemberIds(context, memberIds),
  // The owner's commands only remove suggestions. The sender's request inserts them.
  async save({ db, userId }, changes) {
    const removedIds = changes.flatMap(({ id, after }) => (after ? [] : id));
    await db
      .delete(suggestionsTable)
      .where(and(eq(suggestionsTable.ownerId, userId), equalsAny(suggestionsTable.id, removedIds)));
  },
};

export async function markSentSuggestionsChanged(write: Write, memberId: string): Promise<void> {
  const rows = await write.db
    .select()
    .from(suggestionsTable)
    .where(eq(suggestionsTable.memberId, memberId));
  for (const { id, ownerId } of rows) write.markChanged([ownerId], suggestionCollection, [id]);
}
