import { buildCircle, circleCollection } from "@kithline/domain/circles/circle";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { createGoal } from "@kithline/domain/goals/commands";
import { goalCollection } from "@kithline/domain/goals/goal";
import { createId } from "@kithline/domain/ids";
import { createReminder } from "@kithline/domain/reminders/commands";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { act, screen, waitFor } from "@testing-library/react-native";
import { DateTime } from "luxon";
import { createMemoryServer } from "../stand-ins/memory-server";
import { createRecordingNotifier } from "../stand-ins/recording-notifier";
import { buildTestContact, getInstantDaysAgo } from "../support/contact-records";
import { buildGoalInput, buildReminderInput } from "../support/reminder-records";
import { flushUpdates, press, renderApp } from "./render-app";

const DUE_TIME = DateTime.now().startOf("day").set({ hour: 16 });

/** Opens Home at 10:00, with a reminder about Ivy at 16:00 and an overdue circle goal. */
async function openHome(permissionState = "granted") {
  const server = createMemoryServer();
  const session = server.saveMember({ name: "Ana Reyes" });
  const { id: ownerId, createdAt } = session.user;
  const circle = buildCircle({ id: createId(), ownerId, name: "Founders", createdAt });
  const filing = { ownerId, circleIds: [circle.id] };
  const ivy = buildTestContact({ ...filing, name: "Ivy Chen", lastSpokeAt: getInstantDaysAgo(9) });
  const ben = buildTestContact({
    ...filing,
    name: "Ben Adler",
    lastSpokeAt: getInstantDaysAgo(90),
  });
  server.putRecords(ownerId, circleCollection, [circle]);
  server.putRecords(ownerId, contactCollection, [ivy, ben]);
  const reminder = buildReminderInput({ contactId: ivy.id, dueAt: DUE_TIME.toUTC().toISO() });
  await server.applyCommand(createReminder, reminder, ownerId);
  const goal = buildGoalInput(circle.id, { targetType: "circle" });
  await server.applyCommand(createGoal, goal, ownerId);

  const clock = { now: DUE_TIME.set({ hour: 10 }) };
  const getDeviceTime = () => clock.now.toMillis();
  const notifier = createRecordingNotifier(getDeviceTime);
  notifier.permission.state = permissionState;
  const app = await renderApp(server, session, { notifier, getDeviceTime });
  await screen.findByText("Send the proposal");
  await flushUpdates();
  const listEntries = () => server.listRecords(ownerId, timelineCollection);
  return { ...app, clock, notifier, reminder, ben, listEntries };
}

function expectScheduledAt(notifier, time: DateTime) {
  return waitFor(async () =>
    expect(await notifier.listScheduled()).toMatchObject([{ date: time.toJSDate() }]),
  );
}

test("snoozing for 1 day moves the notification to tomorrow", async () => {
  const { notifier } = await openHome();
  await expectScheduledAt(notifier, DUE_TIME);
  await press(/Send the proposal/);
  await press("Snooze");
  await press("1 day");

  await expectScheduledAt(notifier, DUE_TIME.plus({ days: 1 }));
  expect(screen.queryByRole("button", { name: /Send the proposal/ })).toBeNull();
});

test("tapping a notification opens its contact", async () => {
  const { notifier, reminder } = await openHome();
  act(() => notifier.emitTap(reminder.id));

  expect(await screen.findByRole("heading", { name: "Ivy Chen" })).toBeTruthy();
});

test("Home rolls over on return to the app", async () => {
  const { clock, foreground } = await openHome();
  clock.now = clock.now.plus({ days: 3 });
  act(() => foreground.emit());

  expect(await screen.findByText("3 days late")).toBeTruthy();
});

test("with permission denied, the banner opens the system's settings", async () => {
  const { services } = await openHome("denied");
  await press("Turn on");

  expect(services.externalApps.openSystemSettings).toHaveBeenCalled();
});

test("Done on a circle's reminder logs a call with whom I have not spoken to longest", async () => {
  const { ben, listEntries } = await openHome();
  await press(/How about Ben Adler/);
  await press("Done");
  await press("Call");

  expect(listEntries()).toMatchObject([{ contactId: ben.id, kind: "call" }]);
});

test("the next reminder on Home names its contact", async () => {
  await openHome();
  await press(/Send the proposal/);
  await press("Snooze");
  await press("1 day");

  expect(
    await screen.findByText(/^Next: Tomorrow .* · Send the proposal · Ivy Chen$/),
  ).toBeTruthy();
});

function createMemberWithContact() {
  const server = createMemoryServer();
  const session = server.saveMember({ name: "Ana Reyes" });
  const ivy = buildTestContact({ ownerId: session.user.id, name: "Ivy Chen" });
  server.putRecords(ivy.ownerId, contactCollection, [ivy]);
  return { server, session, ivy };
}

test("a new goal for someone whose goal is paused resumes it", async () => {
  const { server, session, ivy } = createMemberWithContact();
  const goal = { id: createId(), targetType: "contact", targetId: ivy.id, everyDays: 7 };
  await server.applyCommand(createGoal, { ...goal, active: false }, ivy.ownerId);
  await renderApp(server, session);
  await press("New");
  await press(/^New goal/);
  await press(/Ivy Chen/);
  await press("Save");

  expect(server.listRecords(ivy.ownerId, goalCollection)).toMatchObject([{ active: true }]);
});

test("a first goal is set from Home", async () => {
  const { server, session } = createMemberWithContact();
  await renderApp(server, session);
  await press(/Set your first goal/);
  await press(/Ivy Chen/);
  await press("Save");

  expect(await screen.findByText(/of 1 on track$/)).toBeTruthy();
});
