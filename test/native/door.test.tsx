import { buildAppLink } from "@kithline/domain/codes/codes";
import { ticketCollection } from "@kithline/domain/events/ticket";
import { act, screen, waitFor } from "@testing-library/react-native";
import { createMemoryServer } from "../stand-ins/memory-server";
import { createListenerSet } from "../stand-ins/memory-services";
import { putDoorRecords } from "../support/door-records";
import { flushUpdates, press, renderApp, showToCamera, typeInto } from "./render-app";

// The guest list's double-tap interval never ends, however slowly a test runs.
jest.mock("shared/utils/event-loop", () => ({
  ...jest.requireActual("shared/utils/event-loop"),
  sleep: () => new Promise(() => undefined),
}));

/** Renders the organizer's app, and scans Sofia's ticket with the ordinary Scanner. */
async function scanFirstTicket() {
  const server = createMemoryServer();
  const ana = server.saveMember({ name: "Ana Reyes" });
  const [sofia, ben, chidi] = putDoorRecords(server, ana.user.id, [
    "Sofia Marin",
    "Ben Adler",
    "Chidi Eze",
  ]);
  server.putRecords(ana.user.id, ticketCollection, [
    { ...ben, status: "checked_in", checkedInAt: ana.user.createdAt },
    { ...chidi, status: "void", voidedAt: ana.user.createdAt },
  ]);
  const links = createListenerSet<string>();
  const { services } = await renderApp(server, ana, { subscribeToLinks: links.subscribe });
  await press("Scan");
  await showToCamera(buildAppLink(sofia.code));
  await screen.findByText("Checked in");
  const getSofiaStatus = () =>
    server.listRecords(ana.user.id, ticketCollection).find(({ id }) => id === sofia.id).status;
  return { services, links, sofia, ben, chidi, getSofiaStatus };
}

test("the ordinary Scanner checks in a ticket of my event", async () => {
  const { getSofiaStatus } = await scanFirstTicket();

  expect(getSofiaStatus()).toBe("checked_in");
});

test("a link to a ticket that was just scanned does not check it in", async () => {
  const { links, sofia, getSofiaStatus } = await scanFirstTicket();
  await press("Undo");

  act(() => links.emit(buildAppLink(sofia.code)));
  await flushUpdates();

  expect(screen.getByText("Not arrived yet")).toBeOnTheScreen();
  expect(getSofiaStatus()).toBe("issued");
});

test.each([
  ["ben", /^Already checked in at/, "warning"],
  ["chidi", "Rejected: void ticket", "error"],
])("the door shows %s the verdict %s with the %s haptic", async (guest, headline, haptic) => {
  const setup = await scanFirstTicket();
  await press("Scan tickets");

  await showToCamera(buildAppLink(setup[guest].code));

  expect(await screen.findByText(headline)).toBeOnTheScreen();
  expect(setup.services.playHaptic).toHaveBeenLastCalledWith(haptic);
});

test("a valid ticket scans straight after a rejected one", async () => {
  const { sofia, chidi } = await scanFirstTicket();
  await press("Undo");
  await press("Scan tickets");
  await showToCamera(buildAppLink(chidi.code));
  await screen.findByText("Rejected: void ticket");

  // A camera reports the code in every frame.
  await waitFor(async () => {
    await showToCamera(buildAppLink(sofia.code));
    expect(screen.getByText("Checked in")).toBeOnTheScreen();
  });
});

test("Checked in clears once the ticket has left the camera's view", async () => {
  const { sofia } = await scanFirstTicket();
  await press("Undo");
  await press("Scan tickets");

  await showToCamera(buildAppLink(sofia.code));
  expect(screen.queryByText("Ready to scan")).not.toBeOnTheScreen();

  expect(await screen.findByText("Ready to scan")).toBeOnTheScreen();
});

test("the guest list undoes a check-in", async () => {
  const { getSofiaStatus } = await scanFirstTicket();
  await press("Scan tickets");
  await press("Guest list");
  await typeInto("Search guests", "sofia");
  await waitFor(() => expect(screen.queryByText("Ben Adler")).not.toBeOnTheScreen());

  await press("Undo check-in of Sofia Marin");

  expect(getSofiaStatus()).toBe("issued");
});

test("a double tap in the guest list leaves the guest checked in", async () => {
  const { getSofiaStatus } = await scanFirstTicket();
  await press("Undo");
  await press("Scan tickets");
  await press("Guest list");

  await press("Check in Sofia Marin");
  await press("Undo check-in of Sofia Marin");

  expect(getSofiaStatus()).toBe("checked_in");
});

test("the event's page charts the arrivals", async () => {
  await scanFirstTicket();
  await press("Done");
  await press("Close scanner");
  await press("Events", "tab");
  await press(/Open Studio/);

  await press("Check-ins", "tab");

  expect(screen.getByText("2 of 2 arrived")).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/: [12] arrivals?$/)).not.toEqual([]);
});
