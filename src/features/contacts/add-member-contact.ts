import { createContact } from "@kithline/domain/contacts/commands";
import { createId } from "@kithline/domain/ids";
import type { Card } from "@kithline/domain/profile/card";
import { submitCommand } from "store/sync/thunks";
import type { AppThunk } from "store/types";

/** Saves a member as a contact without a scan, which gives access to their public card only. */
export function addMemberContact(card: Card): AppThunk<Promise<unknown>> {
  const input = { id: createId(), name: card.name, linkedUserId: card.id };
  return submitCommand(createContact, { ...input, source: "discover" }, { context: card });
}
