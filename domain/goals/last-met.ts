import { findContacts } from "../contacts/aliases";
import type { RecordTransaction } from "../sync/record-transaction";
import { isInteractionKind, timelineCollection, type TimelineEntry } from "../timeline/entry";
import type { Goal } from "./goal";

async function listInteractions(
  records: RecordTransaction,
  contactIds: readonly string[],
): Promise<TimelineEntry[]> {
  const currentIds = (await findContacts(records, contactIds)).map((contact) => contact.id);
  const entries = await records.findBy(timelineCollection, "contactId", currentIds);
  return entries.filter((entry) => isInteractionKind(entry.kind));
}

/** Moves `lastMetAt` forward to the newest of `interactions`, and never back. */
export function advanceLastMet(goal: Goal, interactions: readonly TimelineEntry[]): Goal {
  const ignoredIds = new Set(goal.ignoredEntryIds);
  let { lastMetAt, lastEntryId } = goal;
  for (const { id, at } of interactions) {
    if (ignoredIds.has(id) || (lastMetAt && at <= lastMetAt)) continue;
    lastMetAt = at;
    lastEntryId = id;
  }
  return { ...goal, lastMetAt, lastEntryId };
}

export async function recomputeLastMet(records: RecordTransaction, goal: Goal): Promise<Goal> {
  const interactions = await listInteractions(records, goal.countedContactIds);
  return advanceLastMet({ ...goal, lastMetAt: goal.baselineAt, lastEntryId: null }, interactions);
}

/** Starts counting `contactIds`, except for the interactions that the baseline overrides. */
export async function addCountedContacts(
  records: RecordTransaction,
  goal: Goal,
  contactIds: readonly string[],
  wasLoggedEarlier: (entry: TimelineEntry) => boolean,
): Promise<Goal> {
  const { baselineAt } = goal;
  const countedIds = new Set(goal.countedContactIds);
  const newIds = contactIds.filter((id) => !countedIds.has(id));
  const countedContactIds = [...countedIds, ...newIds];
  if (!baselineAt) return { ...goal, countedContactIds };

  const overriddenIds = (await listInteractions(records, newIds))
    .filter((entry) => entry.at > baselineAt && wasLoggedEarlier(entry))
    .map((entry) => entry.id);
  const ignoredEntryIds = [...goal.ignoredEntryIds, ...overriddenIds];
  return { ...goal, countedContactIds, ignoredEntryIds };
}

/** Sets "Last in touch" as of `setAt`. With a `baselineAt` of `null`, the timeline alone decides. */
export async function setBaseline(
  records: RecordTransaction,
  goal: Goal,
  baselineAt: string | null,
  setAt: string,
): Promise<Goal> {
  const updatedGoal = await addCountedContacts(
    records,
    { ...goal, baselineAt, countedContactIds: [], ignoredEntryIds: [], skippedAt: null },
    goal.countedContactIds,
    (entry) => entry.at <= setAt,
  );
  return recomputeLastMet(records, updatedGoal);
}
