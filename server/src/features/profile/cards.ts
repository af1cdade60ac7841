import { createCodeExpiredError } from "@kithline/domain/errors";
import { buildCard, type Card } from "@kithline/domain/profile/card";
import { and, eq, type Placeholder, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import type { MemberContext, ServerContext } from "../../context";
import { defineBatchedLookup } from "../../db/batched-lookup";
import { equalsAny } from "../../db/columns";
import { definePreparedQuery } from "../../db/database";
import { defineStatement, queryBuilder, runStatement, selectFieldsFrom } from "../../db/statements";
import type { Write } from "../../sync/write";
import { signMediaUrl } from "../media/media-urls";
import { blockedMembersTable } from "../safety/tables";
import { cardGrantsTable, type UserRow, usersTable } from "./tables";

type UserIdExpression = string | AnyPgColumn | Placeholder | SQL;

/** True when neither member has blocked the other. */
export function buildNotBlockedCondition(first: UserIdExpression, second: UserIdExpression): SQL {
  const { ownerId, memberId } = blockedMembersTable;
  return sql`NOT EXISTS (SELECT 1 FROM ${blockedMembersTable}
    WHERE (${ownerId} = ${first} AND ${memberId} = ${second})
       OR (${ownerId} = ${second} AND ${memberId} = ${first}))`;
}

const cardColumns = {
  id: usersTable.id,
  name: usersTable.name,
  title: usersTable.title,
  company: usersTable.company,
  phone: usersTable.phone,
  email: usersTable.email,
  bio: usersTable.bio,
  photoMediaId: usersTable.photoMediaId,
  socialLinks: usersTable.socialLinks,
  sharedFields: usersTable.sharedFields,
  shareToken: usersTable.shareToken,
};

type CardRow = Pick<UserRow, keyof typeof cardColumns>;

const viewerIdParameter = sql.placeholder("viewerId");

function buildVisibleCondition(viewerId: UserIdExpression): SQL | undefined {
  return and(sql`${usersTable.name} <> ''`, buildNotBlockedCondition(usersTable.id, viewerId));
}

const findMemberByShareToken = defineBatchedLookup<
  { shareToken: string; viewerId: string | null },
  CardRow
>(
  "select_members_by_share_token",
  sql`${selectFieldsFrom(usersTable, cardColumns)}
    WHERE ${usersTable.shareToken} = lookup.key->>'shareToken'
      AND ${buildVisibleCondition(sql`(lookup.key->>'viewerId')::uuid`)}`,
);

const getMembersWithGrantsQuery = definePreparedQuery((db) =>
  db
    .select({ member: cardColumns, grantedViewerId: cardGrantsTable.viewerId })
    .from(usersTable)
    .leftJoin(
      cardGrantsTable,
      and(
        eq(cardGrantsTable.memberId, usersTable.id),
        eq(cardGrantsTable.viewerId, viewerIdParameter),
      ),
    )
    .where(
      and(
        equalsAny(usersTable.id, sql.placeholder("memberIds")),
        buildVisibleCondition(viewerIdParameter),
      ),
    )
    .prepare("select_members_with_grants"),
);

const insertGrants = defineStatement(
  "insert_card_grants",
  queryBuilder
    .insert(cardGrantsTable)
    .select(sql`SELECT ${viewerIdParameter}::uuid, unnest(${sql.placeholder("memberIds")}::uuid[])`)
    .onConflictDoNothing(),
);

/**
 * The only place where a member's profile becomes something that another person sees. A `null`
 * viewer is a visitor to the web card, whose photo address expires with the code.
 */
function presentCard(viewer: MemberContext | null, member: CardRow, hasFullAccess: boolean): Card {
  const { photoMediaId, shareToken } = member;
  const photoUrl =
    photoMediaId && (viewer ? signMediaUrl(viewer, photoMediaId) : `/cards/${shareToken}/photo`);
  return buildCard({ photoUrl, ...member }, hasFullAccess ? "full" : "public");
}

export interface WebCard {
  card: Card;
  shareToken: string;
  /** `null` unless the member shares a photo. */
  photoMediaId: string | null;
}

/** Finds the card behind a current code, for a visitor without a session. */
export async function findWebCard(
  { db }: ServerContext,
  shareToken: string,
): Promise<WebCard | undefined> {
  const member = await findMemberByShareToken(db, { viewerId: null, shareToken });
  if (!member) return undefined;
  const card = presentCard(null, member, true);
  return { card, shareToken, photoMediaId: card.photoUrl ? member.photoMediaId : null };
}

/** Holding a member's current code gives the whole card. A block looks like an expired code. */
export async function getCardByShareToken(
  viewer: MemberContext,
  shareToken: string,
): Promise<Card> {
  const member = await findMemberByShareToken(viewer.db, { viewerId: viewer.userId, shareToken });
  if (!member) throw createCodeExpiredError();
  return presentCard(viewer, member, true);
}

/**
 * - `public`: name, title, company and photo at most.
 * - `granted`: the whole card where the viewer holds a grant, else the public one.
 * - `full`: the whole card. The caller has checked that each member chose to give it.
 */
type CardScope = "public" | "granted" | "full";

/** Loads cards by member id, in the order of `memberIds`. Blocked members are left out. */
export async function loadCards(
  viewer: MemberContext,
  memberIds: readonly string[],
  scope: CardScope,
): Promise<Map<string, Card>> {
  const query = getMembersWithGrantsQuery(viewer.db);
  const rows = await query.execute({ viewerId: viewer.userId, memberIds });
  const rowsById = new Map(rows.map((row) => [row.member.id, row]));

  const cards = new Map<string, Card>();
  for (const memberId of memberIds) {
    const row = rowsById.get(memberId);
    if (!row) continue;
    const hasFullAccess = scope === "full" || (scope === "granted" && row.grantedViewerId !== null);
    cards.set(memberId, presentCard(viewer, row.member, hasFullAccess));
  }
  return cards;
}

export async function grantCardAccess(
  { db }: ServerContext,
  viewerId: string,
  memberIds: readonly string[],
): Promise<void> {
  await runStatement(db, insertGrants, { viewerId, memberIds });
}

/** Saves the round trip of `grantCardAccess`, for a write that does not read the grant back. */
export function batchCardGrant({ batch }: Write, viewerId: string, memberId: string): void {
  batch.add({ statement: insertGrants, values: { viewerId, memberIds: [memberId] } });
}
