import { buildAppLink } from "@kithline/domain/codes/codes";
import { createRunningEvent, issueNamedTickets, uploadScans } from "../../dev/door-actions";
import { seedArrivals } from "../../dev/seed/door";
import {
  enterCode,
  getControl,
  getField,
  getText,
  signInWithoutSync,
  tap,
} from "../support/app-actions";
import { test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { getVerdict, openEvent } from "../support/door-page";
import { setUpDoor, UNKNOWN_TICKET_CODE } from "../support/door-setup";
import { captureScreen } from "./capture-screen";

const LONG_NAME =
  "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Santísima Trinidad Ortega";

test("the door", async ({ openApp, server, camera }) => {
  const { organizer, event, ticket, voidTicket } = await setUpDoor(server);
  await voidTicket();
  const tickets = await seedArrivals(organizer, event);
  const [longNameTicket] = await issueNamedTickets(organizer, event.id, [LONG_NAME]);
  await uploadScans(organizer, event.id, [{ code: longNameTicket.code }]);
  const page = await openApp(organizer);
  await openEvent(page, event);
  await tap(page, "Scan tickets");
  await captureScreen(page, "door-ready");

  await camera.show(buildAppLink(tickets[1].code));
  await page.reload();
  await getVerdict(page, /^Checked in/).waitFor();
  await captureScreen(page, "door-checked-in");
  await enterCode(page, organizer.user.shareToken);
  await captureScreen(page, "door-profile-code");
  await enterCode(page, ticket.code);
  await captureScreen(page, "door-void");
  await setNetworkMode(page, "offline");
  await enterCode(page, longNameTicket.code);
  await captureScreen(page, "door-already-checked-in");
  await enterCode(page, UNKNOWN_TICKET_CODE);
  await captureScreen(page, "door-unknown-offline");
  await tap(page, "Guest list");
  await captureScreen(page, "guest-list-offline");
  await getField(page, "Search guests").fill("nobody");
  await captureScreen(page, "guest-list-no-match");
});

test("check-in stats", async ({ openApp, server }) => {
  const { organizer, event, ticket, voidTicket } = await setUpDoor(server);
  await voidTicket();
  await uploadScans(organizer, event.id, [{ code: ticket.code, isAdmitted: true }]);
  await seedArrivals(organizer, event);
  const page = await openApp(organizer);
  await openEvent(page, event);
  await tap(page, "Check-ins", "tab");
  await captureScreen(page, "check-in-stats");
  await getText(page, "Rafael Costa").scrollIntoViewIfNeeded();
  await captureScreen(page, "check-in-stats-not-arrived");
});

test("an event with no guests, on a device with no camera", async ({ openApp, server }) => {
  const organizer = await server.createMember();
  const event = await createRunningEvent(organizer);
  const page = await openApp(organizer, { permissions: [] });
  await openEvent(page, event);
  await tap(page, "Check-ins", "tab");
  await captureScreen(page, "check-in-stats-empty");
  await tap(page, "Scan tickets");
  await captureScreen(page, "door-no-camera");
  await tap(page, "Guest list");
  await captureScreen(page, "guest-list-empty");
});

test("a ticket outside the door", async ({ openApp, server, camera }) => {
  const { organizer, event, ticket, secondTicket } = await setUpDoor(server);
  const page = await openApp(organizer);
  await camera.show(buildAppLink(ticket.code));
  await tap(page, "Scan");
  await getText(page, event.title).waitFor();
  await captureScreen(page, "ticket-scanned");
  await page.goto(`/app/t/${secondTicket.code}`);
  await getVerdict(page, /^Not arrived yet/).waitFor();
  await captureScreen(page, "ticket-linked");
});

test("the door while it loads, and for someone else's event", async ({ openApp, server }) => {
  const event = await createRunningEvent(await server.createMember());
  const member = await server.createMember();
  const page = await openApp();
  await signInWithoutSync(page, server, member.email);
  await page.goto(`/app/events/${event.id}/door`);
  await getControl(page, "Loading", "progressbar").waitFor();
  await captureScreen(page, "door-loading");
  await page.unrouteAll();
  await page.reload();
  await getText(page, "Not one of your events").waitFor();
  await captureScreen(page, "door-not-organizer");
});
