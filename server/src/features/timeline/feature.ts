import { findContact } from "@kithline/domain/contacts/aliases";
import { createEntry, deleteEntry, updateEntry } from "@kithline/domain/timeline/commands";
import { INTERACTION_KINDS, timelineCollection } from "@kithline/domain/timeline/entry";
import { timelineRoutes } from "@kithline/domain/timeline/routes";
import { and, eq, inArray } from "drizzle-orm";
import type { ServerFeature } from "../../feature";
import { handleRoute } from "../../http/route-handler";
import { handleCommand, respondWithRecord } from "../../sync/command-handler";
import { openRecords } from "../../sync/member-records";
import { createOwnedRepository } from "../../sync/owned-repository";
import { timelineEntriesTable } from "./tables";

const timelineRepository = createOwnedRepository(timelineCollection, timelineEntriesTable);
const respond = respondWithRecord(timelineCollection);

export const timelineFeature: ServerFeature = {
  repositories: [timelineRepository],
  handlers: [
    handleRoute(timelineRoutes.listInteractions, async (request) => {
      const { contactId } = request.input;
      const contact = contactId ? await findContact(openRecords(request), contactId) : undefined;
      const filter = and(
        inArray(timelineEntriesTable.kind, INTERACTION_KINDS),
        contactId ? eq(timelineEntriesTable.contactId, contact?.id ?? contactId) : undefined,
      );
      return timelineRepository.listPage(request, request.input, filter);
    }),
    handleRoute(timelineRoutes.getEntry, (request) =>
      openRecords(request).getOrThrow(timelineCollection, request.input.id),
    ),
    handleCommand(createEntry, { respond }),
    handleCommand(updateEntry, { respond }),
    handleCommand(deleteEntry),
  ],
};
