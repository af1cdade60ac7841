import { buildPage, type Page } from "@kithline/domain/api/pagination";
import type { Card } from "@kithline/domain/profile/card";
import { foldText } from "@kithline/domain/text";
import { and, desc, like, ne, or, type SQL } from "drizzle-orm";
import type { MemberContext } from "../../context";
import { consumeRateLimit, type RateLimit } from "../../security/rate-limits";
import { buildNotBlockedCondition, loadCards } from "./cards";
import { usersTable } from "./tables";

const MEMBERS_PER_PAGE = 30;
const WORD_SEPARATORS = [" ", "-", "'", "(", "/"];

// The hourly limit stops a burst, and the daily one a slow copy of the whole directory. A slow
// typist sends a search for each keystroke.
export const SEARCHES_PER_HOUR: RateLimit = {
  name: "member-searches-hourly",
  maxCount: 1_000,
  windowSeconds: 60 * 60,
  message: "You've searched a lot.",
};
export const SEARCHES_PER_DAY: RateLimit = {
  ...SEARCHES_PER_HOUR,
  name: "member-searches-daily",
  maxCount: 3_000,
  windowSeconds: 24 * 60 * 60,
};

function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, "\\$&");
}

/** Anchoring at a word start lets the trigram index serve even a two-letter word. */
function buildWordPrefixCondition(word: string): SQL | undefined {
  const prefix = `${escapeLikePattern(word)}%`;
  const patterns = [prefix, ...WORD_SEPARATORS.map((separator) => `%${separator}${prefix}`)];
  return or(...patterns.map((pattern) => like(usersTable.searchText, pattern)));
}

export async function searchMembers(
  viewer: MemberContext,
  query: string,
  offset: number,
): Promise<Page<Card>> {
  await consumeRateLimit(viewer, SEARCHES_PER_HOUR, viewer.userId);
  await consumeRateLimit(viewer, SEARCHES_PER_DAY, viewer.userId);
  const foldedQuery = foldText(query);
  const rows = await viewer.db
    .select({ id: usersTable.id })
    .from(usersTable)
    .where(
      and(
        ...foldedQuery.split(/\s+/).map(buildWordPrefixCondition),
        ne(usersTable.id, viewer.userId),
        buildNotBlockedCondition(usersTable.id, viewer.userId),
      ),
    )
    .orderBy(
      desc(like(usersTable.searchText, `${escapeLikePattern(foldedQuery)}%`)),
      usersTable.searchText,
      usersTable.id,
    )
    .limit(MEMBERS_PER_PAGE + 1)
    .offset(offset);

  const memberIds = rows.map((row) => row.id);
  const cards = await loadCards(viewer, memberIds, "public");
  return buildPage([...cards.values()], MEMBERS_PER_PAGE, () => String(offset + MEMBERS_PER_PAGE));
}
