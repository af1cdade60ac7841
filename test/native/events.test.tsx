import { createCodeExpiredError } from "@kithline/domain/errors";
import { createEvent } from "@kithline/domain/events/commands";
import { eventCollection } from "@kithline/domain/events/event";
import { eventRoutes } from "@kithline/domain/events/routes";
import { ticketCollection } from "@kithline/domain/events/ticket";
import { createId } from "@kithline/domain/ids";
import { screen, waitFor } from "@testing-library/react-native";
import { createMemoryServer } from "../stand-ins/memory-server";
import { buildPeriod } from "../support/event-actions";
import { press, renderApp, restartOffline, typeInto } from "./render-app";

async function openTodaysTicket() {
  const server = createMemoryServer();
  const organizerId = server.saveMember({ name: "Tomas Lindqvist" }).user.id;
  const session = server.saveMember({ name: "Ana Reyes" });
  const { id: holderUserId, name: holderName } = session.user;
  const eventId = createId();
  await server.applyCommand(
    createEvent,
    { id: eventId, title: "Dinner", ...buildPeriod(-1) },
    organizerId,
  );
  server.putRecords(holderUserId, eventCollection, [
    ...server.listRecords(organizerId, eventCollection),
  ]);
  const ticket = { id: createId(), eventId, holderUserId, holderName, code: "T7HK4PX2M9QWD5RTB" };
  server.putRecords(holderUserId, ticketCollection, [
    { ...ticket, status: "issued", checkedInAt: null, voidedAt: null },
  ]);
  server.setHandler(eventRoutes.listAttendees, () => ({
    items: [{ id: createId(), name: "Ivy Chen" }],
    next: null,
    totalCount: 1,
  }));
  const app = await renderApp(server, session);
  await press(/Your ticket/);
  return { ...app, server };
}

test("Create saves an event and opens it", async () => {
  const server = createMemoryServer();
  const session = server.saveMember({ name: "Ana Reyes" });
  await renderApp(server, session);
  await press("Events", "tab");
  await press("Create");
  await typeInto("Title", "Launch");
  await typeInto("Capacity", "40");
  await press("Save");

  expect(await screen.findByText("No tickets yet")).toBeTruthy();
  expect(server.listRecords(session.user.id, eventCollection)).toMatchObject([
    { title: "Launch", capacity: 40 },
  ]);
});

test("today's ticket opens from Home at full brightness", async () => {
  const { services } = await openTodaysTicket();
  expect(await screen.findByText("T-7HK4-PX2M-9QWD-5RTB")).toBeTruthy();
  expect(services.display.setFullBrightness).toHaveBeenLastCalledWith(true);
});

test("attendees cannot be added before joining the circle", async () => {
  await openTodaysTicket();
  await press("Attendees", "tab");
  expect(await screen.findByText("Ivy Chen")).toBeTruthy();
  expect(screen.queryByRole("button", { name: "Add Ivy Chen" })).toBeNull();
});

test("opening a ticket saves the attendees for an offline restart", async () => {
  const { server, services, storedValues } = await openTodaysTicket();
  await waitFor(() => expect([...storedValues.values()].join()).toContain("Ivy Chen"));
  await restartOffline(server, services);
  await press(/Your ticket/);
  await press("Attendees", "tab");

  expect(await screen.findByText("Ivy Chen")).toBeTruthy();
});

test("a refused join code stays in the form for correction", async () => {
  const server = createMemoryServer();
  server.setHandler(eventRoutes.previewEvent, () => {
    throw createCodeExpiredError();
  });
  await renderApp(server, server.saveMember({ name: "Ana Reyes" }));
  await press("Events", "tab");
  await press("Join with a code");
  await typeInto("Code", "E-7HK4-PX2M-9QWD-5RTB");
  await press("Continue");
  await press("OK");

  expect(screen.getByDisplayValue("E-7HK4-PX2M-9QWD-5RTB")).toBeTruthy();
});

test("a single link ticket can be shared from its toast", async () => {
  const server = createMemoryServer();
  const session = server.saveMember({ name: "Ana Reyes" });
  const event = { id: createId(), title: "Dinner", ...buildPeriod(-1) };
  await server.applyCommand(createEvent, event, session.user.id);
  const [savedEvent] = server.listRecords(session.user.id, eventCollection);
  server.putRecords(session.user.id, eventCollection, [
    { ...savedEvent, joinCode: "E7HK4PX2M9QWD5RTB" },
  ]);
  server.setHandler(eventRoutes.issueTickets, ({ id: eventId, tickets: [{ id }] }, userId) => {
    const items = [
      { id, eventId, holderName: "Guest 1", code: "T7HK4PX2M9QWD5RTB", status: "issued" },
    ];
    server.putRecords(userId, ticketCollection, items);
    return { items };
  });
  const { services } = await renderApp(server, session);
  await press(/Your event/);
  await press("Issue tickets");
  await press(/To other guests/);
  await press("Issue");
  await press("Share");
  await press("Share ticket link");

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    "https://kithline.example/t/T7HK4PX2M9QWD5RTB",
  );
});
