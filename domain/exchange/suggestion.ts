import { contactCollection } from "../contacts/contact";
import type { Card } from "../profile/card";
import type { Collection } from "../sync/collection";
import type { Trigger } from "../sync/module";

/** Details that someone sent back after scanning the owner's code, to add or dismiss. */
export interface Suggestion {
  id: string;
  ownerId: string;
  /** The member who shared their card back, or `null` for details from the web form. */
  memberId: string | null;
  details: Omit<Card, "id">;
  message: string;
  metAt: string;
}

export const suggestionCollection: Collection<Suggestion, "memberId"> = {
  name: "suggestions",
  label: "shared card",
  indexes: ["memberId"],
  bucketCount: 4,
};

/** Removes the suggestion of a member who has just become a contact, by any route. */
export const removeAddedSuggestions: Trigger = async (records) => {
  const addedMemberIds = records.listChanges(contactCollection).flatMap(({ before, after }) => {
    const wasContact = before?.linkedUserId && !before.deletedAt;
    return after?.linkedUserId && !after.deletedAt && !wasContact ? after.linkedUserId : [];
  });
  for (const suggestion of await records.findBy(suggestionCollection, "memberId", addedMemberIds)) {
    records.remove(suggestionCollection, suggestion);
  }
};
