import { circleRoutes } from "@kithline/domain/circles/routes";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createGoal } from "@kithline/domain/goals/commands";
import { goalRoutes } from "@kithline/domain/goals/routes";
import { createId } from "@kithline/domain/ids";
import { updateReminder } from "@kithline/domain/reminders/commands";
import { reminderCollection } from "@kithline/domain/reminders/reminder";
import { reminderRoutes } from "@kithline/domain/reminders/routes";
import { createEntry } from "@kithline/domain/timeline/commands";
import { timelineRoutes } from "@kithline/domain/timeline/routes";
import { expect, test } from "vitest";
import { getInstantDaysAgo, putCall, putContact } from "../support/contact-records";
import { listInteractions } from "../support/exchange-actions";
import { buildGoalInput, fetchGoals, fetchReminders, putGoal } from "../support/reminder-records";
import { startScopedDevice } from "../support/scoped-device";
import { startSharedServer } from "../support/shared-server";

const server = await startSharedServer();

async function createOwnerWithGoal(fields = {}) {
  const owner = await server.createMember();
  const contact = await putContact(owner, { name: "Yuki Sato" });
  return { owner, contact, goal: await putGoal(owner, contact.id, fields) };
}

async function startOfflineDevice(owner) {
  const device = await startScopedDevice(server, owner);
  device.setNetworkMode("offline");
  return device;
}

async function syncDevices(...devices) {
  for (const device of devices) device.setNetworkMode("online");
  for (const device of [...devices, ...devices]) await device.waitUntilSynced();
}

const filterPending = (reminders) => reminders.filter(({ status }) => status === "pending");

test("a weekly goal last met 8 days ago has one pending reminder", async () => {
  const { owner, contact, goal } = await createOwnerWithGoal();

  expect(await fetchReminders(owner)).toMatchObject([
    { goalId: goal.id, contactId: contact.id, status: "pending", title: "Reach out to Yuki Sato" },
  ]);
});

test("a goal that is not due lists no reminder", async () => {
  const { owner } = await createOwnerWithGoal({ lastMetAt: getInstantDaysAgo(6.9) });

  expect(await fetchReminders(owner)).toEqual([]);
});

test("logging a call closes the reminder and sets lastMetAt", async () => {
  const { owner, contact } = await createOwnerWithGoal();
  const call = await putCall(owner, contact.id);

  expect(await fetchReminders(owner)).toMatchObject([{ status: "done" }]);
  expect(await fetchGoals(owner)).toMatchObject([{ lastMetAt: call.at }]);
});

test("deleting a call logged by mistake brings the same reminder back", async () => {
  const { owner, contact } = await createOwnerWithGoal();
  const remindersBefore = await fetchReminders(owner);
  const { id } = await putCall(owner, contact.id);
  await owner.api.call(timelineRoutes.deleteEntry, { id });

  expect(await fetchReminders(owner)).toEqual(remindersBefore);
});

test.each([
  ["finishing", reminderRoutes.updateReminder, { status: "done" }],
  ["cancelling", reminderRoutes.updateReminder, { status: "cancelled" }],
  ["deleting", reminderRoutes.deleteReminder, {}],
])("%s a goal's reminder skips the round without an entry", async (_action, route, patch) => {
  const { owner, goal } = await createOwnerWithGoal();
  const [{ id }] = await fetchReminders(owner);
  await owner.api.call(route, { id, ...patch });

  expect(filterPending(await fetchReminders(owner))).toEqual([]);
  expect(await fetchGoals(owner)).toMatchObject([{ lastMetAt: goal.lastMetAt }]);
  expect(await listInteractions(owner)).toEqual([]);
});

test.each([0, 366, 1.5])("everyDays of %d is refused", async (everyDays) => {
  await expect(createOwnerWithGoal({ everyDays })).rejects.toMatchObject({
    status: 400,
    message: "Enter a whole number of days from 1 to 365.",
  });
});

test("deleting a goal removes its reminder", async () => {
  const { owner, goal } = await createOwnerWithGoal();
  await owner.api.call(goalRoutes.deleteGoal, { id: goal.id });

  expect(await fetchReminders(owner)).toEqual([]);
});

test("purging a contact removes its goal and reminder", async () => {
  const { owner, contact } = await createOwnerWithGoal();
  await owner.api.call(contactRoutes.deleteContact, { id: contact.id });
  await owner.api.call(contactRoutes.purgeContacts, { ids: [contact.id] });

  expect([...(await fetchGoals(owner)), ...(await fetchReminders(owner))]).toEqual([]);
});

test("merging two contacts keeps the more frequent goal and one reminder", async () => {
  const { owner, contact, goal } = await createOwnerWithGoal({ everyDays: 3 });
  const { id } = await putContact(owner);
  await putGoal(owner, id);
  await owner.api.call(contactRoutes.mergeContacts, { id, duplicateId: contact.id });

  expect(await fetchGoals(owner)).toMatchObject([{ id: goal.id, targetId: id }]);
  expect(await fetchReminders(owner)).toMatchObject([{ goalId: goal.id, contactId: id }]);
});

async function createOwnerWithCircleGoal() {
  const owner = await server.createMember();
  const contacts = [await putContact(owner), await putContact(owner)];
  const { id } = await owner.api.call(circleRoutes.createCircle, { id: createId(), name: "Peers" });
  await owner.api.call(circleRoutes.fileContacts, {
    id,
    contactIds: contacts.map((contact) => contact.id),
  });
  const lastCall = await putCall(owner, contacts[0].id, { at: getInstantDaysAgo(9) });
  const goal = await putGoal(owner, id, { targetType: "circle", lastMetAt: null });
  return { owner, contacts, lastCall, goal };
}

test("a circle's goal starts from the last interaction with any of its contacts", async () => {
  const { goal, lastCall } = await createOwnerWithCircleGoal();

  expect(goal.lastMetAt).toBe(lastCall.at);
});

test("a call with another contact in the circle closes the circle's reminder", async () => {
  const { owner, contacts } = await createOwnerWithCircleGoal();
  await putCall(owner, contacts[1].id);

  expect(await fetchReminders(owner)).toMatchObject([
    { title: "Reach out to Peers", status: "done" },
  ]);
});

test("two offline devices and the server yield one goal reminder", async () => {
  const { owner, contact } = await createOwnerWithGoal({ lastMetAt: getInstantDaysAgo(30) });
  const devices = [await startOfflineDevice(owner), await startOfflineDevice(owner)];
  for (const [index, device] of devices.entries()) {
    const at = getInstantDaysAgo(10 + index);
    await device.submit(createEntry, { id: createId(), contactId: contact.id, kind: "call", at });
  }
  const expectedReminders = filterPending(devices[0].listRecords(reminderCollection));
  await syncDevices(...devices);

  expect(expectedReminders).toHaveLength(1);
  expect(filterPending(await fetchReminders(owner))).toEqual(expectedReminders);
  for (const device of devices) {
    expect(filterPending(device.listRecords(reminderCollection))).toEqual(expectedReminders);
  }
});

test("two offline devices that set a goal for one contact end with one reminder", async () => {
  const owner = await server.createMember();
  const contact = await putContact(owner);
  const devices = [await startOfflineDevice(owner), await startOfflineDevice(owner)];
  for (const device of devices) await device.submit(createGoal, buildGoalInput(contact.id));
  await syncDevices(...devices);

  expect(await fetchReminders(owner)).toHaveLength(1);
});

test("a goal set and snoozed offline reaches the server snoozed", async () => {
  const owner = await server.createMember();
  const contact = await putContact(owner);
  const device = await startOfflineDevice(owner);
  await device.submit(createGoal, buildGoalInput(contact.id));
  const [{ id, goalId }] = device.listRecords(reminderCollection);
  await device.submit(updateReminder, { id, goalId, snoozedUntil: getInstantDaysAgo(-1) });
  await syncDevices(device);

  expect(await fetchReminders(owner)).toMatchObject([{ id, status: "snoozed" }]);
});

test("an offline snooze of a reminder that another device replaced is not refused", async () => {
  const { owner, contact } = await createOwnerWithGoal({ lastMetAt: getInstantDaysAgo(2) });
  const device = await startOfflineDevice(owner);
  const [{ id, goalId }] = device.listRecords(reminderCollection);
  await device.submit(updateReminder, { id, goalId, snoozedUntil: getInstantDaysAgo(-6) });
  await putCall(owner, contact.id);
  await syncDevices(device);

  expect(device.listOutboxEntries()).toEqual([]);
});
