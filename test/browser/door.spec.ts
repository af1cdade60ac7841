import { buildAppLink, formatCode } from "@kithline/domain/codes/codes";
import { eventRoutes } from "@kithline/domain/events/routes";
import type { Page } from "@playwright/test";
import { uploadScans } from "../../dev/door-actions";
import { enterCode, getControl, getField, getText, goBack, tap } from "../support/app-actions";
import { expect, test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { getVerdict, openEvent } from "../support/door-page";
import { setUpDoor } from "../support/door-setup";

async function openDoor(page: Page, event: { title: string }) {
  await openEvent(page, event);
  await tap(page, "Scan tickets");
}

test("acceptance 7: Ticket check-in", async ({ openApp, server, camera }) => {
  const organizer = await server.createMember();
  const page = await openApp(organizer);
  await tap(page, "Events", "tab");
  await tap(page, "Create");
  await getField(page, "Title").fill("Launch Dinner");
  await getField(page, "Capacity").fill("2");
  await tap(page, "Save");
  await tap(page, "Issue tickets");
  await tap(page, /^To other guests/);
  await getField(page, "Number of tickets").fill("2");
  await tap(page, "Issue");
  await expect(getField(page, "Number of tickets")).toBeHidden();

  await tap(page, "Issue tickets");
  await expect(getText(page, "This event is full.")).toBeVisible();
  await page.reload();
  const [event] = (await organizer.api.call(eventRoutes.listEvents, {})).items;
  const tickets = (await organizer.api.call(eventRoutes.listTickets, { id: event.id })).items;
  expect(tickets).toHaveLength(2);

  await camera.show(buildAppLink(tickets[0].code));
  await tap(page, "Scan tickets");
  await expect(getVerdict(page, /^Checked in/)).toContainText(tickets[0].holderName);
  await goBack(page, "Close scanner");
  await tap(page, "Scan tickets");
  await expect(getVerdict(page, /^Already checked in at \d\d?:\d\d/)).toBeVisible();
  await expect(getText(page, "1 of 2 arrived")).toBeVisible();
});

test("acceptance 8: Offline scan", async ({ openApp, server, camera }) => {
  const { organizer, event, ticket, fetchTicket } = await setUpDoor(server);
  const page = await openApp(organizer);
  await openEvent(page, event);
  await setNetworkMode(page, "offline");
  await page.reload();

  await camera.show(buildAppLink(ticket.code));
  await tap(page, "Scan tickets");
  await expect(getVerdict(page, /^Checked in/)).toContainText("Sofia Marin");
  await camera.show(null);
  await page.reload();
  await expect(getText(page, "Offline · 1 scan waiting to sync")).toBeVisible();
  expect((await fetchTicket()).status).toBe("issued");

  const reconnectTime = Date.now();
  await setNetworkMode(page, "online");
  await expect.poll(fetchTicket).toMatchObject({ status: "checked_in" });
  expect(Date.parse((await fetchTicket()).checkedInAt)).toBeLessThan(reconnectTime);
});

test("a ticket left in view stays Checked in", async ({ openApp, server, camera }) => {
  const { organizer, event, ticket } = await setUpDoor(server);
  const page = await openApp(organizer);
  await camera.show(buildAppLink(ticket.code));
  await openDoor(page, event);
  await getVerdict(page, /^Checked in/).waitFor();

  await page.waitForTimeout(5_000);

  await expect(getVerdict(page, /^Checked in/)).toBeVisible();
  await expect(getText(page, /Already checked in/)).toHaveCount(0);
});

test("a profile code at the door asks for the ticket, which can be typed", async ({
  openApp,
  server,
  camera,
}) => {
  const { organizer, event, ticket } = await setUpDoor(server);
  const page = await openApp(organizer);
  await camera.show(buildAppLink((await server.createMember()).user.shareToken));

  await openDoor(page, event);
  await expect(getVerdict(page, /^Ask for their ticket/)).toBeVisible();

  await enterCode(page, formatCode(ticket.code).toLowerCase());
  await expect(getVerdict(page, /^Checked in/)).toContainText("Sofia Marin");
});

test("a guest is checked in by name, and that is undone", async ({ openApp, server }) => {
  const { organizer, event, fetchTicket } = await setUpDoor(server);
  const page = await openApp(organizer);
  await openDoor(page, event);
  await tap(page, "Guest list");
  await getField(page, "Search guests").fill("marin");
  await expect(getText(page, "Ben Adler")).toBeHidden();

  await tap(page, "Check in Sofia Marin");
  await expect.poll(fetchTicket).toMatchObject({ status: "checked_in" });

  await tap(page, "Undo check-in of Sofia Marin");
  await expect.poll(fetchTicket).toMatchObject({ status: "issued" });
  await expect(getControl(page, "Check in Sofia Marin")).toBeVisible();
});

test("check-in stats follow other doors live", async ({ openApp, server }) => {
  const { organizer, event, ticket } = await setUpDoor(server);
  const page = await openApp(organizer);
  await openEvent(page, event);
  await tap(page, "Check-ins", "tab");
  await expect(getText(page, "0 of 2 arrived")).toBeVisible();

  const scan = { code: ticket.code, isAdmitted: true };
  await uploadScans(organizer, event.id, [{ ...scan, at: event.startAt }, scan]);

  await expect(getText(page, "1 of 2 arrived")).toBeVisible();
  await expect(getControl(page, /: 1 arrival$/, "img")).toBeVisible();
  await expect(getText(page, /^Got in twice/)).toBeVisible();
  await expect(getControl(page, /^Check in /)).toHaveAccessibleName("Check in Ben Adler");
});

test("my event's ticket link checks in only after a tap", async ({ openApp, server }) => {
  const { organizer, ticket, fetchTicket } = await setUpDoor(server);
  const page = await openApp(organizer);

  await page.goto(`/app/t/${ticket.code}`);
  await expect(getVerdict(page, /^Not arrived yet/)).toContainText("Sofia Marin");
  expect((await fetchTicket()).status).toBe("issued");

  await tap(page, "Check in");
  await expect(getVerdict(page, /^Checked in/)).toBeVisible();
});
