import { circleCollection } from "@kithline/domain/circles/circle";
import { buildAppLink } from "@kithline/domain/codes/codes";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { createCodeExpiredError } from "@kithline/domain/errors";
import { createEvent } from "@kithline/domain/events/commands";
import { eventCollection } from "@kithline/domain/events/event";
import { eventRoutes } from "@kithline/domain/events/routes";
import { ticketCollection } from "@kithline/domain/events/ticket";
import { createId } from "@kithline/domain/ids";
import { screen, waitFor } from "@testing-library/react-native";
import { createMemoryServer } from "../stand-ins/memory-server";
import { buildTestContact } from "../support/contact-records";
import { buildPeriod } from "../support/event-actions";
import { press, renderApp, restartOffline, showToCamera, typeInto } from "./render-app";

const IVY_CARD = { id: createId(), name: "Ivy Chen", email: "ivy@loomwork.example" };

async function issueTodaysTicket() {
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
    items: [IVY_CARD],
    next: null,
    totalCount: 1,
  }));
  return { server, session };
}

async function openTodaysTicket() {
  const { server, session } = await issueTodaysTicket();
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

async function scanNewMember(server) {
  await press("Scan");
  await showToCamera(buildAppLink(server.saveMember({ name: "Ben Adler" }).user.shareToken));
}

test("a scan proposes the running event whose ticket I opened", async () => {
  const { server } = await openTodaysTicket();
  await press("Back");
  await scanNewMember(server);

  expect(await screen.findByText("Met at Dinner")).toBeTruthy();
});

test("a scan does not propose an event whose ticket I ignored", async () => {
  const { server, session } = await issueTodaysTicket();
  await renderApp(server, session);
  await scanNewMember(server);

  expect(await screen.findByText("Where did you meet?")).toBeTruthy();
});

test("a contact that lacks an attendee's email is updated from their card", async () => {
  const { server, session } = await issueTodaysTicket();
  const ownerId = session.user.id;
  const [event] = server.listRecords(ownerId, eventCollection);
  const circle = { id: event.circleId, eventId: event.id, name: event.title, sharesCard: true };
  server.putRecords(ownerId, circleCollection, [circle]);
  server.putRecords(ownerId, contactCollection, [
    buildTestContact({ ownerId, linkedUserId: IVY_CARD.id }),
  ]);
  const exportAttendees = jest.fn(() => ({ addedCount: 0, skippedCount: 1 }));
  server.setHandler(eventRoutes.exportAttendees, exportAttendees);
  await renderApp(server, session);
  await press(/Your ticket/);
  await press("Attendees", "tab");

  await press("Update Ivy Chen from their card");

  expect(exportAttendees.mock.lastCall[0]).toEqual({ id: event.id, userIds: [IVY_CARD.id] });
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

async function openOwnEvent(ticketFields = [], contactFields = []) {
  const server = createMemoryServer();
  const session = server.saveMember({ name: "Ana Reyes" });
  const ownerId = session.user.id;
  const eventId = createId();
  const buildTicket = (fields) => ({
    id: createId(),
    eventId,
    holderName: "Guest 1",
    code: "T7HK4PX2M9QWD5RTB",
    status: "issued",
    ...fields,
  });
  await server.applyCommand(
    createEvent,
    { id: eventId, title: "Dinner", ...buildPeriod(-1) },
    ownerId,
  );
  const [event] = server.listRecords(ownerId, eventCollection);
  server.putRecords(ownerId, eventCollection, [{ ...event, joinCode: "E7HK4PX2M9QWD5RTB" }]);
  server.putRecords(ownerId, ticketCollection, ticketFields.map(buildTicket));
  server.putRecords(
    ownerId,
    contactCollection,
    contactFields.map((fields) => buildTestContact({ ownerId, ...fields })),
  );
  server.setHandler(eventRoutes.issueTickets, ({ tickets }) => {
    const items = tickets.map(({ id }) => buildTicket({ id }));
    server.putRecords(ownerId, ticketCollection, items);
    return { items };
  });
  const app = await renderApp(server, session);
  await press(/Your event/);
  return app;
}

test("a single link ticket can be shared from its toast", async () => {
  const { services } = await openOwnEvent();
  await press("Issue tickets");
  await press(/To other guests/);
  await press("Issue");
  await press("Share");
  await press("Share ticket link");

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    "https://kithline.example/t/T7HK4PX2M9QWD5RTB",
  );
});

test("messaging ticket holders says how many it leaves out", async () => {
  await openOwnEvent([{ holderUserId: createId() }, {}, { status: "void" }]);
  await press("More");

  expect(await screen.findByText("Leaves out 1 guest with only a link")).toBeTruthy();
});

test("a contact who claimed their ticket's link is not counted as unreachable", async () => {
  const contactId = createId();
  await openOwnEvent([{ contactId, holderUserId: createId() }], [{ id: contactId }]);
  await press("More");
  await press("Message ticket holders");

  expect(await screen.findByText("1 recipient")).toBeTruthy();
});
