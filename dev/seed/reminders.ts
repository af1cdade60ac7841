import { circleCollection } from "@kithline/domain/circles/circle";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { eventCollection } from "@kithline/domain/events/event";
import { goalRoutes } from "@kithline/domain/goals/routes";
import { createId } from "@kithline/domain/ids";
import { reminderRoutes } from "@kithline/domain/reminders/routes";
import type { Collection, SyncedRecord } from "@kithline/domain/sync/collection";
import { syncRoutes } from "@kithline/domain/sync/routes";
import type { ApiMember } from "../api-member";
import { getInstantDaysAgo, type SeedStep } from "./seed-step";

const REMINDERS = [
  { name: "Marcus Bell", title: "Send the pilot proposal", daysAgo: 2, status: "pending" },
  { name: "Tomas Lindqvist", title: "Introduce our data team", daysAgo: -1, status: "pending" },
  { name: "Ivy Chen", title: "Ask how the beta went", daysAgo: -21, status: "pending" },
  { name: "Omar Haddad", title: "Send the deck", daysAgo: 3, status: "done" },
] as const;

// A goal without `daysAgo` starts from the contact's own timeline.
const GOALS = [
  { name: "Yuki Sato", everyDays: 30, daysAgo: 30 },
  { name: "Tomas Lindqvist", everyDays: 30 },
  { name: "Ivy Chen", everyDays: 7 },
  { name: "Omar Haddad", everyDays: 14 },
  { name: "Ben Adler", everyDays: 30, daysAgo: 3 },
  { name: "Bianca Rossi", everyDays: 90, daysAgo: 4 },
  { name: "Kwame Mensah", everyDays: 90, daysAgo: 85 },
  { name: "Hannah Weiss", everyDays: 365, daysAgo: 12 },
  { name: "Luis Ortega", everyDays: 14, active: false },
];

async function fetchRecords<Item extends SyncedRecord>(
  { api }: ApiMember,
  { name }: Collection<Item>,
): Promise<Item[]> {
  const { changes } = await api.call(syncRoutes.pullChanges, {});
  return (changes.find(({ collection }) => collection === name)?.records ?? []) as Item[];
}

export const seedReminders: SeedStep = async ({ ana }) => {
  const { api } = ana;
  const { items: contacts } = await api.call(contactRoutes.listContacts, {});
  function getContactId(name: string): string {
    const contact = contacts.find((candidate) => candidate.name === name);
    if (!contact) throw new Error(`No earlier seed step created the contact "${name}"`);
    return contact.id;
  }

  for (const { name, daysAgo, ...fields } of REMINDERS) {
    const dueAt = getInstantDaysAgo(daysAgo, 9);
    const reminder = { ...fields, id: createId(), contactId: getContactId(name), dueAt };
    await api.call(reminderRoutes.createReminder, { ...reminder, closedAt: dueAt });
  }
  for (const { name, daysAgo, ...fields } of GOALS) {
    await api.call(goalRoutes.createGoal, {
      ...fields,
      id: createId(),
      targetType: "contact",
      targetId: getContactId(name),
      lastMetAt: daysAgo === undefined ? null : getInstantDaysAgo(daysAgo),
    });
  }

  const circle = (await fetchRecords(ana, circleCollection)).find(({ eventId }) => !eventId);
  if (circle) {
    const goal = { id: createId(), targetId: circle.id, everyDays: 14 };
    await api.call(goalRoutes.createGoal, { ...goal, targetType: "circle" });
  }
  const event = (await fetchRecords(ana, eventCollection)).find(
    ({ organizerId, startAt }) => organizerId === ana.id && startAt > getInstantDaysAgo(-1, 0),
  );
  await api.call(reminderRoutes.createReminder, {
    id: createId(),
    eventId: event?.id,
    title: "Confirm the venue",
    dueAt: getInstantDaysAgo(0, 16),
  });
};
