import { enterCode, getControl, getField, getText, tap } from "../support/app-actions";
import { expect, test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { getInstantDaysAgo, putCall, putContact } from "../support/contact-records";
import { listContacts, listInteractions, scanMember } from "../support/exchange-actions";
import { openContactMenu, swipeRow } from "../support/reminder-actions";
import { fetchGoals, fetchReminders, putGoal, putReminder } from "../support/reminder-records";

const getDateDaysAgo = (dayCount: number) => getInstantDaysAgo(dayCount).slice(0, 10);

/** Reloads the page on a clock that the test can move, and records what it notifies. */
async function restartWithClock(page, time: string) {
  await page.clock.install({ time });
  await page.addInitScript(() => {
    window.shownTitles = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.shownTitles.push(title);
      }
    };
  });
  await page.reload();
  return () => page.evaluate(() => window.shownTitles);
}

test("acceptance 5: goal reminder", async ({ openApp, server }) => {
  const ana = await server.createMember();
  await scanMember(ana, await server.createMember({ name: "Yuki Sato" }));
  const page = await openApp(ana);
  await openContactMenu(page, /^Yuki Sato/);
  await tap(page, "Set goal");
  await tap(page, "Weekly", "radio");
  await getField(page, "Last in touch").fill(getDateDaysAgo(8));
  await tap(page, "Save");
  await tap(page, "Back");
  await tap(page, "Home", "tab");
  await expect(getText(page, "Reach out to Yuki")).toBeVisible();
  await expect.poll(() => fetchReminders(ana)).toMatchObject([{ status: "pending" }]);

  await openContactMenu(page, /^Yuki Sato.*Due/);
  await tap(page, "Log interaction");
  await tap(page, "Call");
  await tap(page, "Back");
  await tap(page, "Home", "tab");

  await expect(getText(page, "1 of 1 on track")).toBeVisible();
  await expect(getText(page, "Reach out to Yuki")).toBeHidden();
  await expect.poll(() => fetchReminders(ana)).toMatchObject([{ status: "done" }]);
});

test("acceptance 6: snooze", async ({ openApp, server }) => {
  const ana = await server.createMember();
  const [today, tomorrow] = [0, -1].map(getDateDaysAgo);
  await putReminder(ana, { dueAt: `${today}T16:00:00Z` });
  const page = await openApp(ana, { permissions: ["notifications"] });
  const listShownTitles = await restartWithClock(page, `${today}T10:00:00Z`);
  await swipeRow(page, /^Send the proposal/);
  await tap(page, "Snooze");
  await tap(page, /^1 day/);

  await expect(getText(page, "Nothing due today")).toBeVisible();
  await expect(getText(page, "Next: Tomorrow at 16:00 · Send the proposal")).toBeVisible();
  await expect
    .poll(() => fetchReminders(ana))
    .toMatchObject([{ status: "snoozed", snoozedUntil: `${tomorrow}T16:00:00.000Z` }]);

  // The rescheduling waits on a timer, which a jump would fire after the old notification's.
  await page.clock.runFor(1_000);
  await page.clock.fastForward("29:00:00");
  await expect(getControl(page, /^Send the proposal/)).toBeVisible();
  expect(await listShownTitles()).toEqual([]);
  await page.clock.fastForward("01:00:00");
  await expect.poll(listShownTitles).toEqual(["Send the proposal"]);
});

test("a reminder added offline survives a restart and syncs", async ({ openApp, server }) => {
  const ana = await server.createMember();
  const page = await openApp(ana);
  await expect(getText(page, "No reminders yet")).toBeVisible();
  await setNetworkMode(page, "offline");
  await tap(page, "Add reminder");
  await getField(page, "Remind me to").fill("Book the room");
  await tap(page, "Today", "radio");
  await tap(page, "Save");
  await getControl(page, /^Book the room/).waitFor();
  await page.reload();

  await expect(getControl(page, /^Book the room/)).toBeVisible();
  await expect(getText(page, /^Notifications are off/)).toBeVisible();
  await setNetworkMode(page, "online");
  await expect.poll(() => fetchReminders(ana)).toMatchObject([{ title: "Book the room" }]);
});

test("a finished reminder can be undone, or logged in the timeline", async ({
  openApp,
  server,
}) => {
  const ana = await server.createMember();
  await putReminder(ana, { contactId: (await putContact(ana, { name: "Marcus Bell" })).id });
  const page = await openApp(ana);
  for (const answer of ["Undo", "Email"]) {
    await tap(page, /^Send the proposal/);
    await tap(page, "Done");
    await tap(page, answer);
  }
  await tap(page, "Open Marcus Bell");

  await expect(getText(page, "Send the proposal")).toBeVisible();
  await expect.poll(() => listInteractions(ana)).toMatchObject([{ kind: "email" }]);
});

test("skipping a goal's round logs nothing, and Undo reopens it", async ({ openApp, server }) => {
  const ana = await server.createMember();
  await putGoal(ana, (await putContact(ana, { name: "Yuki Sato" })).id);
  const page = await openApp(ana);
  await swipeRow(page, /^Reach out to Yuki/);
  await tap(page, "Done");
  await tap(page, "Skip this time");
  await expect.poll(() => fetchReminders(ana)).toMatchObject([{ status: "cancelled" }]);
  await tap(page, "Undo");

  await expect(getText(page, "Reach out to Yuki")).toBeVisible();
  await expect.poll(() => fetchReminders(ana)).toMatchObject([{ status: "pending" }]);
  expect(await listInteractions(ana)).toEqual([]);
});

test("a waiting scan and a share-back each take a follow-up", async ({ openApp, server }) => {
  const ana = await server.createMember();
  const ben = await server.createMember({ name: "Ben Adler" });
  await scanMember(await server.createMember({ name: "Priya Nair" }), ana, { shareBack: true });
  const page = await openApp(ana);
  await tap(page, /^Priya Nair/);
  await tap(page, "3 days", "radio");
  await tap(page, "Add");
  await setNetworkMode(page, "offline");
  await tap(page, "Scan");
  await enterCode(page, ben.user.shareToken);
  await tap(page, "3 days", "radio");
  await tap(page, "Add");
  await setNetworkMode(page, "online");

  const followUp = { title: "Follow up", dueAt: `${getDateDaysAgo(-3)}T09:00:00.000Z` };
  await expect.poll(() => fetchReminders(ana)).toMatchObject([followUp, followUp]);
  const contactIds = (await fetchReminders(ana)).map(({ contactId }) => contactId);
  expect(contactIds.sort()).toEqual((await listContacts(ana)).map(({ id }) => id).sort());
});

test("a reminder can be about an interaction", async ({ openApp, server }) => {
  const ana = await server.createMember();
  const contact = await putContact(ana, { name: "Ivy Chen" });
  const call = await putCall(ana, contact.id, { summary: "Wants a pilot" });
  const page = await openApp(ana);
  await tap(page, "Open Ivy Chen");
  await tap(page, /Wants a pilot/);
  await tap(page, "Remind me about this");
  await tap(page, "Save");

  await expect
    .poll(() => fetchReminders(ana))
    .toMatchObject([{ contactId: contact.id, interactionId: call.id }]);
});

test("a selection gets a goal and a reminder for each contact", async ({ openApp, server }) => {
  const ana = await server.createMember();
  for (const name of ["Ben Adler", "Ivy Chen"]) await putContact(ana, { name });
  const page = await openApp(ana);
  await tap(page, "Contacts", "tab");
  await getControl(page, /^Ben Adler/).click({ delay: 700 });
  await tap(page, /^Ivy Chen/, "checkbox");
  for (const action of [/^Set goal/, /^Add reminder/]) {
    await tap(page, "Actions");
    await tap(page, action);
    await tap(page, "Save");
  }

  await expect.poll(() => fetchGoals(ana)).toMatchObject([{ everyDays: 30 }, { everyDays: 30 }]);
  await expect.poll(() => fetchReminders(ana)).toHaveLength(2);
});

test("a goal is created, edited, paused and deleted on Goals", async ({ openApp, server }) => {
  const ana = await server.createMember();
  await putContact(ana, { name: "Ivy Chen" });
  const page = await openApp(ana);
  await tap(page, "Profile and settings");
  await tap(page, /^Goals/);
  await tap(page, "Set goal");
  await tap(page, /^Ivy Chen/);
  await tap(page, "Save");
  await tap(page, /^Ivy Chen.*Monthly.*4 weeks left/);
  await tap(page, "Edit goal");
  await getField(page, "Days between catch-ups").fill("45");
  await tap(page, "Save");
  await tap(page, /^Ivy Chen.*Every 45 days/);
  await tap(page, "Pause goal");
  await expect.poll(() => fetchGoals(ana)).toMatchObject([{ everyDays: 45, active: false }]);

  await tap(page, /^Ivy Chen.*Paused/);
  await tap(page, "Delete goal");
  await tap(page, "Delete");
  await expect(getText(page, "No goals yet")).toBeVisible();
  await expect.poll(() => fetchGoals(ana)).toEqual([]);
});
