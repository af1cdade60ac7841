import { deleteContact, restoreContacts } from "@kithline/domain/contacts/deletion-commands";
import { createGoal, updateGoal } from "@kithline/domain/goals/commands";
import { createReminder, updateReminder } from "@kithline/domain/reminders/commands";
import { reminderCollection } from "@kithline/domain/reminders/reminder";
import { expect, test, vi } from "vitest";
import { getSnoozeInstant } from "store/reminders/due-times";
import { reconcileNotifications } from "store/reminders/notification-schedule";
import { signOut } from "store/session/thunks";
import { startClockedDevice } from "../support/clocked-device";
import { buildGoalInput, buildReminderInput } from "../support/reminder-records";

const START_AT = "2027-05-01T12:00:00.000Z";
const GOAL_ALERT_AT = "2027-05-08T09:00:00.000Z";

const getHourInstant = (hour: number) =>
  new Date(Date.parse(START_AT) + hour * 3_600_000).toISOString();

async function startDeviceWithGoal() {
  const device = await startClockedDevice(START_AT);
  const contactId = await device.addContact();
  const goalId = await device.submit(createGoal, buildGoalInput(contactId, { lastMetAt: null }));
  await expect.poll(device.listScheduledInstants).toEqual([GOAL_ALERT_AT]);
  return { device, contactId, goalId };
}

test.each([
  ["across the spring clock change", "2027-03-27T09:00Z", "2027-03-27", "2027-03-28T08:00"],
  ["across the autumn clock change", "2027-10-30T08:00Z", "2027-10-30", "2027-10-31T09:00"],
  ["when it is overdue", "2027-01-04T09:00Z", "2027-01-10", "2027-01-11T09:00"],
])("09:00 in London, snoozed a day %s, is 09:00 tomorrow", async (_case, due, today, expected) => {
  const now = `${today}T14:00:00Z`;
  const device = await startClockedDevice(now, { timeZone: "Europe/London" });
  await device.submit(createReminder, buildReminderInput({ dueAt: new Date(due).toISOString() }));
  const [reminder] = device.listRecords(reminderCollection);
  const snoozedUntil = getSnoozeInstant(reminder, 1, Date.parse(now));
  await device.submit(updateReminder, { id: reminder.id, snoozedUntil });

  await expect.poll(device.listScheduledInstants).toEqual([`${expected}:00.000Z`]);
});

test("a midnight reminder fires once", async () => {
  const dueAt = "2027-05-02T00:00:00.000Z";
  const device = await startClockedDevice(START_AT);
  await device.submit(createReminder, buildReminderInput({ dueAt }));

  for (const offsetMs of [-1, 0, 0, 1, 86_400_000]) {
    const time = Date.parse(dueAt) + offsetMs;
    device.resumeAt(new Date(time).toISOString());
    await reconcileNotifications(device.store.getState(), device.notifier, time);
  }

  expect(device.notifier.listDelivered()).toHaveLength(1);
});

test("of 100 reminders the soonest 60 are scheduled, and the rest follow", async () => {
  const instants = Array.from({ length: 100 }, (_unused, index) => getHourInstant(index + 1));
  const device = await startClockedDevice(START_AT);
  for (const dueAt of instants.toReversed()) {
    await device.submit(createReminder, buildReminderInput({ dueAt }));
  }
  await expect.poll(device.listScheduledInstants).toEqual(instants.slice(0, 60));

  device.resumeAt(getHourInstant(50));
  await expect.poll(device.listScheduledInstants).toEqual(instants.slice(50));
});

test("pausing a goal cancels its notification, and Undo brings it back", async () => {
  const { device, goalId } = await startDeviceWithGoal();
  await device.submit(updateGoal, { id: goalId, active: false });
  await expect.poll(device.listScheduledInstants).toEqual([]);

  await device.submit(updateGoal, { id: goalId, active: true });
  await expect.poll(device.listScheduledInstants).toEqual([GOAL_ALERT_AT]);
});

test("deleting a goal's contact cancels its notification, and Undo brings it back", async () => {
  const { device, contactId } = await startDeviceWithGoal();
  await device.submit(deleteContact, { id: contactId });
  await expect.poll(device.listScheduledInstants).toEqual([]);

  await device.submit(restoreContacts, { ids: [contactId] });
  await expect.poll(device.listScheduledInstants).toEqual([GOAL_ALERT_AT]);
});

test("a goal's notification moves to the local morning after a change of zone", async () => {
  const { device } = await startDeviceWithGoal();
  vi.stubEnv("TZ", "America/New_York");
  device.resumeAt(START_AT);

  await expect.poll(device.listScheduledInstants).toEqual(["2027-05-08T13:00:00.000Z"]);
});

test("signing out cancels every notification", async () => {
  const { device } = await startDeviceWithGoal();
  await device.store.dispatch(signOut());

  await expect.poll(device.listScheduledInstants).toEqual([]);
});

test("editing a reminder's title updates its notification", async () => {
  const device = await startClockedDevice(START_AT);
  const input = buildReminderInput({ dueAt: GOAL_ALERT_AT, contactId: await device.addContact() });
  await device.submit(createReminder, input);
  await expect.poll(device.listScheduledInstants).toHaveLength(1);
  await device.submit(updateReminder, { id: input.id, title: "Send the deck" });

  await expect
    .poll(device.notifier.listScheduled)
    .toMatchObject([{ title: "Send the deck", body: "Yuki Sato" }]);
});

test("permission is requested when the first reminder is made, and not again", async () => {
  const device = await startClockedDevice(START_AT);
  const { permission } = device.notifier;
  permission.state = "undetermined";
  device.resumeAt(START_AT);
  await device.addContact();
  expect(permission.requestCount).toBe(0);

  await device.submit(createReminder, buildReminderInput({ dueAt: getHourInstant(1) }));
  await expect.poll(device.listScheduledInstants).toHaveLength(1);
  await device.submit(createReminder, buildReminderInput({ dueAt: getHourInstant(2) }));
  expect(permission.requestCount).toBe(1);
});
