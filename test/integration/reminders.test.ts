import { contactRoutes } from "@kithline/domain/contacts/routes";
import { eventRoutes } from "@kithline/domain/events/routes";
import { saveScan } from "@kithline/domain/exchange/commands";
import { createId, deriveId } from "@kithline/domain/ids";
import { createReminder, updateReminder } from "@kithline/domain/reminders/commands";
import { reminderRoutes } from "@kithline/domain/reminders/routes";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { timelineRoutes } from "@kithline/domain/timeline/routes";
import { expect, test } from "vitest";
import { getInstantDaysAgo, putContact } from "../support/contact-records";
import { buildScan, scanMember } from "../support/exchange-actions";
import { buildReminderInput, fetchReminders, putReminder } from "../support/reminder-records";
import { startScopedDevice } from "../support/scoped-device";
import { startSharedServer } from "../support/shared-server";

const server = await startSharedServer();

async function createOwnerWithReminder() {
  const owner = await server.createMember();
  const contact = await putContact(owner);
  const { id } = await putReminder(owner, { contactId: contact.id });
  const patchReminder = (patch) => owner.api.call(reminderRoutes.updateReminder, { id, ...patch });
  return { owner, contact, id, patchReminder };
}

test.each([
  ["has not passed", -1, "snoozed"],
  ["has passed", 1, "pending"],
])("a snooze whose time %s", async (_description, daysAgo, status) => {
  const { owner, id, patchReminder } = await createOwnerWithReminder();
  await patchReminder({ status: "snoozed", snoozedUntil: getInstantDaysAgo(daysAgo) });

  expect(await fetchReminders(owner)).toMatchObject([{ status }]);
  expect(await owner.api.call(reminderRoutes.getReminder, { id })).toMatchObject({ status });
});

test("a new due time ends a snooze", async () => {
  const { patchReminder } = await createOwnerWithReminder();
  await patchReminder({ snoozedUntil: getInstantDaysAgo(-5) });

  expect(await patchReminder({ dueAt: getInstantDaysAgo(-1) })).toMatchObject({
    status: "pending",
    snoozedUntil: null,
  });
});

test.each([
  [{ status: "snoozed" }, "Choose when the snooze ends."],
  [{ title: " " }, "Say what to remind you of."],
  [{ dueAt: "tomorrow" }, "That date is not valid."],
])("the patch %j is refused", async (patch, message) => {
  const { patchReminder } = await createOwnerWithReminder();

  await expect(patchReminder(patch)).rejects.toMatchObject({ status: 400, message });
});

test("a finished reminder is in the contact's timeline until it is reopened", async () => {
  const { owner, contact, patchReminder } = await createOwnerWithReminder();
  await patchReminder({ status: "done" });
  const device = await startScopedDevice(server, owner);
  expect(device.listRecords(timelineCollection)).toMatchObject([
    { contactId: contact.id, kind: "reminder_done", summary: "Send the proposal" },
  ]);

  await patchReminder({ status: "pending" });
  await device.waitUntilSynced();
  expect(device.listRecords(timelineCollection)).toEqual([]);
});

test.each([[["pending"]], [["pending", "done"]]])(
  "text typed in a finished reminder's entry survives the statuses %j",
  async (statuses) => {
    const { owner, id, patchReminder } = await createOwnerWithReminder();
    await patchReminder({ status: "done" });
    const entryPatch = { id: deriveId(id, "done"), summary: "They signed" };
    await owner.api.call(timelineRoutes.updateEntry, entryPatch);

    for (const status of statuses) await patchReminder({ status });

    const device = await startScopedDevice(server, owner);
    expect(device.listRecords(timelineCollection)).toMatchObject([entryPatch]);
  },
);

test("an offline snooze does not reopen a reminder that another device finished", async () => {
  const { owner, id, patchReminder } = await createOwnerWithReminder();
  const device = await startScopedDevice(server, owner);
  device.setNetworkMode("offline");
  await device.submit(updateReminder, { id, snoozedUntil: getInstantDaysAgo(-1) });
  await patchReminder({ status: "done" });
  device.setNetworkMode("online");
  await device.waitUntilSynced();

  expect(await fetchReminders(owner)).toMatchObject([{ status: "done" }]);
});

test("a reminder keeps its event's title after the event is deleted", async () => {
  const owner = await server.createMember();
  const times = { startAt: getInstantDaysAgo(-1), endAt: getInstantDaysAgo(-2) };
  const event = { ...times, id: createId(), title: "Product Leaders Dinner", venue: "The Yard" };
  await owner.api.call(eventRoutes.createEvent, event);
  await putReminder(owner, { eventId: event.id });
  await owner.api.call(eventRoutes.deleteEvent, { id: event.id });

  expect(await fetchReminders(owner)).toMatchObject([{ eventTitle: event.title }]);
});

test("a merge moves a reminder to the surviving contact", async () => {
  const { owner, contact } = await createOwnerWithReminder();
  const { id } = await putContact(owner);
  await owner.api.call(contactRoutes.mergeContacts, { id, duplicateId: contact.id });

  expect(await fetchReminders(owner)).toMatchObject([{ contactId: id }]);
});

test("a deleted contact's reminder is not listed until the contact is restored", async () => {
  const { owner, contact, id } = await createOwnerWithReminder();
  await owner.api.call(contactRoutes.deleteContact, { id: contact.id });
  expect(await fetchReminders(owner)).toEqual([]);

  await owner.api.call(contactRoutes.restoreContacts, { ids: [contact.id] });
  expect(await fetchReminders(owner)).toMatchObject([{ id }]);
});

test("the follow-up of a waiting scan lands on the contact that already existed", async () => {
  const [owner, scanned] = [await server.createMember(), await server.createMember()];
  const { contact } = await scanMember(owner, scanned);
  const device = await startScopedDevice(server, owner);
  device.setNetworkMode("offline");
  const contactId = createId();
  await device.submit(saveScan, buildScan(scanned, { contactId }));
  await device.submit(createReminder, buildReminderInput({ contactId }));
  device.setNetworkMode("online");
  await device.waitUntilSynced();

  expect(await fetchReminders(owner)).toMatchObject([{ contactId: contact.id }]);
});
