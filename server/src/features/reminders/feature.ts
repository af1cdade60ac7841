import {
  createReminder,
  deleteReminder,
  updateReminder,
} from "@kithline/domain/reminders/commands";
import {
  type Reminder,
  reminderCollection,
  resolveSnooze,
} from "@kithline/domain/reminders/reminder";
import { reminderRoutes } from "@kithline/domain/reminders/routes";
import type { RecordTransaction } from "@kithline/domain/sync/record-transaction";
import { and, isNotNull, isNull, lte, or, type SQL } from "drizzle-orm";
import type { ServerFeature } from "../../feature";
import { handleRoute } from "../../http/route-handler";
import { handleCommand } from "../../sync/command-handler";
import { openRecords } from "../../sync/member-records";
import { createOwnedRepository } from "../../sync/owned-repository";
import { excludeDeletedContacts } from "./deleted-contacts";
import { remindersTable } from "./tables";

const reminderRepository = createOwnedRepository(reminderCollection, remindersTable);

/** A goal's next reminder is stored ahead of time, and listed once it is due or acted on. */
function buildListFilter(userId: string, now: string): SQL | undefined {
  const { contactId, goalId, dueAt, snoozedUntil, closedAt } = remindersTable;
  return and(
    or(isNull(goalId), lte(dueAt, now), isNotNull(snoozedUntil), isNotNull(closedAt)),
    excludeDeletedContacts(contactId, userId),
  );
}

async function respond(
  { records }: { records: RecordTransaction },
  id: string,
): Promise<Reminder | undefined> {
  const reminder = await records.get(reminderCollection, id);
  return reminder && resolveSnooze(reminder, records.now);
}

export const reminderFeature: ServerFeature = {
  repositories: [reminderRepository],
  handlers: [
    handleRoute(reminderRoutes.listReminders, async (request) => {
      const now = new Date().toISOString();
      const filter = buildListFilter(request.userId, now);
      const { items, next } = await reminderRepository.listPage(request, request.input, filter);
      return { items: items.map((reminder) => resolveSnooze(reminder, now)), next };
    }),
    handleRoute(reminderRoutes.getReminder, async (request) => {
      const records = openRecords(request);
      const reminder = await records.getOrThrow(reminderCollection, request.input.id);
      return resolveSnooze(reminder, records.now);
    }),
    handleCommand(createReminder, { respond }),
    handleCommand(updateReminder, { respond }),
    handleCommand(deleteReminder),
  ],
};
