import type { Collection } from "../sync/collection";

/** An entry of the owner's own block list. The blocked member never sees it. */
export interface BlockedMember {
  id: string;
  ownerId: string;
  memberId: string;
  /** The name that the owner knew them by, because a block hides the member's card. */
  name: string;
  blockedAt: string;
}

export const blockedMemberCollection: Collection<BlockedMember, "memberId"> = {
  name: "blockedMembers",
  label: "blocked member",
  indexes: ["memberId"],
  bucketCount: 1,
};
