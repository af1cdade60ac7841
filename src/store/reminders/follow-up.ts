import { createId } from "@kithline/domain/ids";
import { createReminder } from "@kithline/domain/reminders/commands";
import { buildCommandCall, type CommandCall } from "store/sync/command-call";
import type { AppThunk, RootState } from "store/types";
import { getMorningInstant } from "./due-times";

export function selectHasUnsentReminder(state: RootState, contactId: string | undefined): boolean {
  return state.sync.outboxEntries.some(
    ({ commandName, input }) =>
      commandName === createReminder.name && "contactId" in input && input.contactId === contactId,
  );
}

/** Builds one reminder per contact for the morning in `dayCount` days, or none for `null`. */
export function buildFollowUpCalls(
  contactIds: readonly string[],
  dayCount: number | null,
): AppThunk<CommandCall[]> {
  return (_dispatch, _getState, { services }) => {
    if (dayCount === null) return [];
    const dueAt = getMorningInstant(services.getDeviceTime(), dayCount);
    return contactIds.map((contactId) =>
      buildCommandCall(createReminder, { id: createId(), contactId, title: "Follow up", dueAt }),
    );
  };
}
