import { buildCircle, circleCollection } from "@kithline/domain/circles/circle";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { createGoal, updateGoal } from "@kithline/domain/goals/commands";
import { goalCollection } from "@kithline/domain/goals/goal";
import { createId } from "@kithline/domain/ids";
import { updateReminder } from "@kithline/domain/reminders/commands";
import { isOpenStatus, reminderCollection } from "@kithline/domain/reminders/reminder";
import { createEntry, deleteEntry, updateEntry } from "@kithline/domain/timeline/commands";
import { expect, test } from "vitest";
import { startClockedDevice } from "../support/clocked-device";
import { buildTestContact } from "../support/contact-records";
import { buildGoalInput } from "../support/reminder-records";

const getDayInstant = (day: number) => new Date(Date.UTC(2027, 4, 1 + day, 15)).toISOString();

/** Starts on day 0 with a contact, and a circle that has one filed contact and one member. */
async function startDevice() {
  const circleId = createId();
  const filed = buildTestContact({ circleIds: [circleId] });
  const member = buildTestContact({ linkedUserId: createId() });
  const device = await startClockedDevice(getDayInstant(0), {
    addRecords(server, ownerId) {
      const fields = { id: circleId, ownerId, name: "Founders", createdAt: getDayInstant(0) };
      const circle = buildCircle({ ...fields, contactUserIds: [member.linkedUserId] });
      server.putRecords(ownerId, circleCollection, [circle]);
      server.putRecords(ownerId, contactCollection, [filed, member]);
    },
  });
  const contactId = await device.addContact();
  return {
    ...device,
    contactId,
    circle: { targetType: "circle", targetId: circleId },
    circleContactIds: { filed: filed.id, member: member.id },
    setGoal: (fields) => device.submit(createGoal, buildGoalInput(contactId, fields)),
    getGoal: () => device.listRecords(goalCollection)[0],
    listOpenReminders: () =>
      device.listRecords(reminderCollection).filter(({ status }) => isOpenStatus(status)),
  };
}

test("a call logged on day 10 of a 14-day goal makes it due on day 24", async () => {
  const device = await startDevice();
  await device.setGoal({ everyDays: 14, lastMetAt: null });
  device.resumeAt(getDayInstant(10));
  await device.logCall(device.contactId);

  expect(device.listRecords(reminderCollection)).toMatchObject([{ dueAt: getDayInstant(24) }]);
  await expect.poll(device.listScheduledInstants).toEqual(["2027-05-25T09:00:00.000Z"]);
});

test("a new goal starts from the last interaction", async () => {
  const device = await startDevice();
  await device.logCall(device.contactId, getDayInstant(-3));
  await device.setGoal({ lastMetAt: null });

  expect(device.getGoal()).toMatchObject({ lastMetAt: getDayInstant(-3), dueAt: getDayInstant(4) });
});

test("a new goal without an interaction starts from today", async () => {
  const device = await startDevice();
  await device.setGoal({ lastMetAt: null });

  expect(device.getGoal()).toMatchObject({ lastMetAt: null, dueAt: getDayInstant(7) });
});

test("only interactions logged after the baseline was set can move it", async () => {
  const device = await startDevice();
  await device.logCall(device.contactId, getDayInstant(-1));
  await device.setGoal({ lastMetAt: getDayInstant(-8) });
  await device.logCall(device.contactId, getDayInstant(-5));
  await device.submit(deleteEntry, { id: await device.logCall(device.contactId) });

  expect(device.getGoal().lastMetAt).toBe(getDayInstant(-5));
});

test("a backdated call never moves lastMetAt back", async () => {
  const device = await startDevice();
  await device.setGoal({ lastMetAt: getDayInstant(-2) });
  await device.logCall(device.contactId, getDayInstant(-20));

  expect(device.getGoal().lastMetAt).toBe(getDayInstant(-2));
});

test("re-dating the newest call recomputes the due date", async () => {
  const device = await startDevice();
  await device.setGoal({ lastMetAt: getDayInstant(-30) });
  const id = await device.logCall(device.contactId);
  await device.submit(updateEntry, { id, at: getDayInstant(-10) });

  expect(device.listOpenReminders()).toMatchObject([{ dueAt: getDayInstant(-3) }]);
});

test("an entry that is not an interaction does not meet a goal", async () => {
  const device = await startDevice();
  await device.setGoal({ lastMetAt: getDayInstant(-8) });
  const entry = { id: createId(), contactId: device.contactId, kind: "reminder_done" };
  await device.submit(createEntry, entry);

  expect(device.getGoal().lastMetAt).toBe(getDayInstant(-8));
});

test("undoing a second skip returns to the round that the first one started", async () => {
  const device = await startDevice();
  await device.setGoal({ lastMetAt: getDayInstant(-8) });
  const [first] = device.listOpenReminders();
  await device.submit(updateReminder, { id: first.id, status: "cancelled" });
  device.resumeAt(getDayInstant(9));
  const [second] = device.listOpenReminders();
  await device.submit(updateReminder, { id: second.id, status: "cancelled" });
  await device.submit(updateReminder, { id: second.id, status: "pending" });

  expect(device.listOpenReminders()).toMatchObject([{ id: second.id, dueAt: getDayInstant(7) }]);
});

test("a new frequency moves the reminder and ends its snooze", async () => {
  const device = await startDevice();
  const goalId = await device.setGoal({ lastMetAt: getDayInstant(-8) });
  const [{ id }] = device.listOpenReminders();
  await device.submit(updateReminder, { id, snoozedUntil: getDayInstant(1) });
  await device.submit(updateGoal, { id: goalId, everyDays: 30 });

  expect(device.listOpenReminders()).toMatchObject([
    { id, dueAt: getDayInstant(22), snoozedUntil: null },
  ]);
});

test.each(["filed", "member"])("a call with a %s contact meets the circle's goal", async (role) => {
  const device = await startDevice();
  await device.setGoal({ ...device.circle, lastMetAt: getDayInstant(-8) });
  await device.logCall(device.circleContactIds[role]);

  expect(device.listOpenReminders()).toMatchObject([{ dueAt: getDayInstant(7) }]);
});

test("a call with someone outside the circle leaves its goal due", async () => {
  const device = await startDevice();
  await device.setGoal({ ...device.circle, lastMetAt: getDayInstant(-8) });
  await device.logCall(device.contactId);

  expect(device.listOpenReminders()).toMatchObject([{ dueAt: getDayInstant(-1) }]);
});

test("deleting a circle's newest call falls back to another contact's call", async () => {
  const device = await startDevice();
  const { filed, member } = device.circleContactIds;
  await device.setGoal({ ...device.circle, lastMetAt: getDayInstant(-8) });
  await device.logCall(filed, getDayInstant(-4));
  await device.submit(deleteEntry, { id: await device.logCall(member) });

  expect(device.getGoal().lastMetAt).toBe(getDayInstant(-4));
});
