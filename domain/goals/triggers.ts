import { circleCollection, isContactInCircle } from "../circles/circle";
import { contactCollection } from "../contacts/contact";
import { groupBy } from "../objects";
import type { RecordChange, RecordTransaction } from "../sync/record-transaction";
import { isInteractionKind, timelineCollection, type TimelineEntry } from "../timeline/entry";
import { type Goal, goalCollection } from "./goal";
import { addCountedContacts, advanceLastMet, recomputeLastMet } from "./last-met";
import { reconcileRounds } from "./rounds";

function compareByPriority(first: Goal, second: Goal): number {
  return (
    Number(second.active) - Number(first.active) ||
    first.everyDays - second.everyDays ||
    (first.id < second.id ? -1 : 1)
  );
}

/** A merge moves a goal to the surviving contact, which keeps its most frequent active goal. */
export async function mergeMovedGoals(records: RecordTransaction): Promise<void> {
  for (const { before, after } of records.listChanges(goalCollection)) {
    if (!before || !after || before.targetId === after.targetId) continue;
    const goals = await records.findBy(goalCollection, "targetId", after.targetId);
    const [keptGoal = after, ...otherGoals] = goals.sort(compareByPriority);
    for (const goal of otherGoals) records.remove(goalCollection, goal);
    const mergedGoal = { ...keptGoal, countedContactIds: [after.targetId] };
    records.put(goalCollection, await recomputeLastMet(records, mergedGoal));
  }
}

function getInteraction(entry: TimelineEntry | undefined): TimelineEntry | undefined {
  return entry && isInteractionKind(entry.kind) ? entry : undefined;
}

/** Lists the interactions that were logged, deleted, re-dated or moved to another contact. */
function listInteractionChanges(records: RecordTransaction): RecordChange<TimelineEntry>[] {
  return records
    .listChanges(timelineCollection)
    .map(({ id, before, after }) => ({
      id,
      before: getInteraction(before),
      after: getInteraction(after),
    }))
    .filter(
      ({ before, after }) => before?.at !== after?.at || before?.contactId !== after?.contactId,
    );
}

async function filterTargetContactIds(
  records: RecordTransaction,
  goal: Goal,
  contactIds: readonly string[],
): Promise<string[]> {
  if (goal.targetType === "contact") return [goal.targetId];
  const circle = await records.get(circleCollection, goal.targetId);
  if (!circle) return [];
  const contacts = await records.getMany(contactCollection, contactIds);
  return contacts.filter((contact) => isContactInCircle(contact, circle)).map(({ id }) => id);
}

/** Keeps `lastMetAt` current. Timelines are read again only when its own interaction changes. */
export async function updateLastMet(records: RecordTransaction): Promise<void> {
  const changes = listInteractionChanges(records);
  if (changes.length === 0) return;

  const contactIds = changes.flatMap(({ before, after }) => (after ?? before)?.contactId ?? []);
  const changedIds = new Set(changes.map(({ id }) => id));
  const redatedIds = new Set(
    changes.flatMap(({ id, before, after }) =>
      before && after && before.at !== after.at ? id : [],
    ),
  );
  const interactionsByContactId = groupBy(
    changes.flatMap(({ after }) => after ?? []),
    (entry) => entry.contactId,
  );
  const goals = [
    ...(await records.findBy(goalCollection, "targetId", contactIds)),
    ...(await records.findBy(goalCollection, "targetType", "circle")),
  ];

  for (const storedGoal of goals) {
    const targetIds = await filterTargetContactIds(records, storedGoal, contactIds);
    const ignoredEntryIds = storedGoal.ignoredEntryIds.filter((id) => !redatedIds.has(id));
    const goal = await addCountedContacts(
      records,
      { ...storedGoal, ignoredEntryIds },
      targetIds,
      (entry) => !changedIds.has(entry.id),
    );
    const isInvalidated = goal.lastEntryId !== null && changedIds.has(goal.lastEntryId);
    const interactions = targetIds.flatMap((id) => interactionsByContactId.get(id) ?? []);
    records.put(
      goalCollection,
      isInvalidated ? await recomputeLastMet(records, goal) : advanceLastMet(goal, interactions),
    );
  }
}

export function updateGoalReminders(records: RecordTransaction): Promise<void> {
  const goalIds = records.listChanges(goalCollection).map(({ id }) => id);
  return reconcileRounds(records, goalIds);
}
