import { createNotFoundError } from "@kithline/domain/errors";
import { buildCard } from "@kithline/domain/profile/card";
import { type User, userCollection, userSchema } from "@kithline/domain/profile/user";
import { foldText, joinNonEmpty } from "@kithline/domain/text";
import { eq } from "drizzle-orm";
import type { MemberContext } from "../../context";
import type { Repository } from "../../sync/repository";
import { parseMediaId, signMediaUrl } from "../media/media-urls";
import { type UserRow, usersTable } from "./tables";

function convertToUser(context: MemberContext, row: UserRow): User {
  // Parsing drops the columns that must stay on the server.
  return userSchema.parse({
    ...row,
    authId: row.signInEmail ?? row.appleSubject,
    photoUrl: row.photoMediaId && signMediaUrl(context, row.photoMediaId),
  });
}

/** Built from the public card, so that a search cannot reveal an unshared company. */
function buildSearchText(user: User): string | null {
  const { name, company } = buildCard(user, "public");
  return user.discoverable && name ? foldText(joinNonEmpty([name, company], " ")) : null;
}

export const userRepository: Repository<User> = {
  collection: userCollection,

  async load(context, ids) {
    if (!ids.includes(context.userId)) return [];
    const rows = await context.db
      .select()
      .from(usersTable)
      .where(eq(usersTable.id, context.userId));
    return rows.map((row) => convertToUser(context, row));
  },

  async save({ db, userId }, [change]) {
    if (!change?.after) return;
    const { id: _id, authId: _authId, photoUrl, ...columns } = change.after;
    await db
      .update(usersTable)
      .set({
        ...columns,
        photoMediaId: parseMediaId(photoUrl),
        searchText: buildSearchText(change.after),
      })
      .where(eq(usersTable.id, userId));
  },
};

export async function getUser(context: MemberContext): Promise<User> {
  const [user] = await userRepository.load(context, [context.userId]);
  if (!user) throw createNotFoundError(userCollection.label);
  return user;
}
