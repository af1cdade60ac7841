import { circleRoutes } from "@kithline/domain/circles/routes";
import { createId } from "@kithline/domain/ids";
import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import { getText, signInWithoutSync, tap } from "../support/app-actions";
import { test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { getInstantDaysAgo, putCall, putContact } from "../support/contact-records";
import { scanMember } from "../support/exchange-actions";
import { openContactMenu, swipeRow } from "../support/reminder-actions";
import { putGoal, putReminder } from "../support/reminder-records";
import { captureScreen } from "./capture-screen";

const GOALS = [
  ["Yuki Sato", 30, 30, true],
  ["Ivy Chen", 7, 5, true],
  ["Maximiliana Featherstonehaugh-Cholmondeley de la Cruz", 45, 3, true],
  ["ليلى حداد", 90, 20, true],
  ["Luis Ortega", 14, 60, false],
] as const;

async function openFullHome(openApp, server, permissions = ["notifications"]) {
  const owner = await server.createMember(TEST_ACCOUNTS.ana);
  for (const [name, everyDays, daysAgo, active] of GOALS) {
    const { id } = await putContact(owner, { name, connectedAt: getInstantDaysAgo(100) });
    await putCall(owner, id, { at: getInstantDaysAgo(daysAgo), summary: "Caught up." });
    await putGoal(owner, id, { everyDays, active, lastMetAt: null });
    const reminder = { contactId: id, title: "Ask about the launch" };
    await putReminder(owner, { ...reminder, dueAt: getInstantDaysAgo(-daysAgo) });
  }
  const { id: contactId } = await putContact(owner, { name: "Marcus Bell" });
  await putReminder(owner, { contactId, dueAt: getInstantDaysAgo(2) });
  await putReminder(owner, { contactId, title: "Send the deck", status: "done" });
  await putReminder(owner, { title: "Order new badges", status: "cancelled" });
  const event = { eventId: createId(), eventTitle: "Product Leaders Dinner" };
  await putReminder(owner, { ...event, title: "Confirm the venue" });
  await scanMember(await server.createMember(TEST_ACCOUNTS.priya), owner, { shareBack: true });
  const page = await openApp(owner, { permissions });
  await getText(page, "Overdue").waitFor();
  return page;
}

test("Home, swiping and snoozing", async ({ openApp, server }) => {
  const page = await openFullHome(openApp, server);
  await captureScreen(page, "home-reminders");
  await swipeRow(page, /^Reach out to Yuki/);
  await captureScreen(page, "home-swipe");
  await tap(page, "Snooze");
  await captureScreen(page, "reminder-snooze");
  await tap(page, "Custom date");
  await captureScreen(page, "reminder-snooze-custom");
});

test("finishing reminders offline, with notifications off", async ({ openApp, server }) => {
  const page = await openFullHome(openApp, server, []);
  await setNetworkMode(page, "offline");
  await tap(page, /^Send the proposal/);
  await captureScreen(page, "reminder-actions");
  await tap(page, "Done");
  await captureScreen(page, "reminder-outcome");
  await tap(page, "Nothing to log");
  await tap(page, /^Reach out to Yuki/);
  await tap(page, "Done");
  await captureScreen(page, "goal-outcome");
  await tap(page, "Call");
  await tap(page, /^Confirm the venue/);
  await tap(page, "Done");
  await captureScreen(page, "home-nothing-due-offline");
});

test("the reminder lists and goals", async ({ openApp, server }) => {
  const page = await openFullHome(openApp, server);
  await tap(page, "Upcoming and finished");
  await captureScreen(page, "reminders-upcoming");
  await tap(page, "Finished", "tab");
  await captureScreen(page, "reminders-finished");
  await tap(page, "Back");
  await tap(page, /on track/);
  await captureScreen(page, "goals");
  await tap(page, /^Ivy Chen/);
  await captureScreen(page, "goal-actions");
  await tap(page, "Edit goal");
  await captureScreen(page, "goal-form");
});

test("a contact's goal, reminders and follow-ups", async ({ openApp, server }) => {
  const page = await openFullHome(openApp, server);
  await tap(page, /^Priya Nair/);
  await tap(page, "3 days", "radio");
  await captureScreen(page, "follow-up-preview");
  await tap(page, "Add");
  await openContactMenu(page, /^Yuki Sato/);
  await tap(page, "Log interaction");
  await captureScreen(page, "follow-up-log");
  await tap(page, "Meeting");
  await tap(page, "Details", "tab");
  await captureScreen(page, "contact-reminders");
  await tap(page, "Timeline", "tab");
  await tap(page, /Caught up/);
  await captureScreen(page, "follow-up-entry");
});

test("a circle's goal", async ({ openApp, server }) => {
  const owner = await server.createMember(TEST_ACCOUNTS.ana);
  const id = createId();
  const contactIds = [(await putContact(owner, { name: "Ben Adler" })).id];
  await owner.api.call(circleRoutes.createCircle, { id, name: "Investors" });
  await owner.api.call(circleRoutes.fileContacts, { id, contactIds });
  await putGoal(owner, id, { targetType: "circle" });
  const page = await openApp(owner);
  await tap(page, "New");
  await tap(page, "New goal");
  await captureScreen(page, "goal-target");
});

test("loading, empty and invalid states", async ({ openApp, server }) => {
  const owner = await server.createMember(TEST_ACCOUNTS.ana);
  const page = await openApp();
  await signInWithoutSync(page, server, owner.email);
  await captureScreen(page, "home-loading");
  await page.unrouteAll();
  await page.reload();
  await getText(page, "No reminders yet").waitFor();
  await captureScreen(page, "home-no-reminders");
  await tap(page, "Add reminder");
  await tap(page, "Save");
  await captureScreen(page, "reminder-form-invalid");
  await page.reload();
  await tap(page, "Profile and settings");
  await captureScreen(page, "notification-settings");
  await tap(page, /^Goals/);
  await captureScreen(page, "goals-empty");
});
