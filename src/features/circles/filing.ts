import type { Circle } from "@kithline/domain/circles/circle";
import { fileContacts, unfileContacts } from "@kithline/domain/circles/commands";
import type { Contact } from "@kithline/domain/contacts/contact";
import { LIMITS } from "@kithline/domain/limits";
import { getOrInsert, splitIntoChunks } from "@kithline/domain/objects";
import { createSelector } from "@reduxjs/toolkit";
import { selectSortedContacts } from "store/search/contact-order";
import { buildCommandCall, type CommandCall } from "store/sync/command-call";
import type { RootState } from "store/types";

/** Each circle's filed contacts, in name order. */
export const selectFiledContactsByCircleId = createSelector(
  (state: RootState) => selectSortedContacts(state, "name"),
  (contacts): ReadonlyMap<string, readonly Contact[]> => {
    const contactsByCircleId = new Map<string, Contact[]>();
    for (const contact of contacts) {
      for (const circleId of contact.circleIds) {
        getOrInsert(contactsByCircleId, circleId, () => []).push(contact);
      }
    }
    return contactsByCircleId;
  },
);

/** Builds the bulk writes for those of `contacts` whose filing differs from `isFiled`. */
export function buildFilingCalls(
  { id: circleId, name: circleName }: Circle,
  contacts: readonly Contact[],
  isFiled: boolean,
): CommandCall[] {
  const changedIds = contacts
    .filter((contact) => contact.circleIds.includes(circleId) !== isFiled)
    .map((contact) => contact.id);
  return splitIntoChunks(changedIds, LIMITS.recordsPerBulkWrite).map((contactIds) =>
    isFiled
      ? buildCommandCall(fileContacts, { id: circleId, circleName, contactIds })
      : buildCommandCall(unfileContacts, { id: circleId, contactIds }),
  );
}
