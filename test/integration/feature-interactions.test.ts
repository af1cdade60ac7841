import { conversationCollection } from "@kithline/domain/chat/conversation";
import { circleCollection } from "@kithline/domain/circles/circle";
import { circleInvitationCollection } from "@kithline/domain/circles/invitation";
import { circleRoutes } from "@kithline/domain/circles/routes";
import { updateContact } from "@kithline/domain/contacts/commands";
import { deleteContacts } from "@kithline/domain/contacts/deletion-commands";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { eventRoutes } from "@kithline/domain/events/routes";
import { saveScan } from "@kithline/domain/exchange/commands";
import { suggestionCollection } from "@kithline/domain/exchange/suggestion";
import { goalRoutes } from "@kithline/domain/goals/routes";
import { createId } from "@kithline/domain/ids";
import { updateProfile } from "@kithline/domain/profile/commands";
import { blockMember, unblockMember } from "@kithline/domain/safety/commands";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { timelineRoutes } from "@kithline/domain/timeline/routes";
import { describe, expect, test, vi } from "vitest";
import { iterateSendableEntries } from "store/sync/send-order";
import { callRouteAndPull } from "store/sync/thunks";
import { sendText } from "../../dev/chat-messages";
import { inviteMember, removeMember } from "../support/circle-state";
import { createTestEvent, issueTicket, joinByCode } from "../support/event-actions";
import { buildScan, listContacts, scanMember } from "../support/exchange-actions";
import { startScopedDevice } from "../support/scoped-device";
import { startSharedServer } from "../support/shared-server";

const server = await startSharedServer();

function createPair() {
  return Promise.all([
    server.createMember({ name: "Ana Reyes" }),
    server.createMember({ name: "Sam Hale", phone: "+44 7700 900123" }),
  ]);
}

describe("a waiting scan of someone who is already a contact", () => {
  async function submitBehindWaitingScan(submit) {
    const [ana, sam] = await createPair();
    await scanMember(ana, sam, { at: "2025-03-14T10:00:00.000Z", place: "Founders Summit" });
    const device = await startScopedDevice(server, ana);
    device.setNetworkMode("offline");
    await submit(device, (await device.submit(saveScan, buildScan(sam))).contactId);
    device.setNetworkMode("online");
    await device.waitUntilSynced();
    return listContacts(ana);
  }

  test("deleting it leaves the real contact", async () => {
    const contacts = await submitBehindWaitingScan((device, id) =>
      device.submit(deleteContacts, { ids: [id] }),
    );

    expect(contacts).toMatchObject([{ name: "Sam Hale", deletedAt: null }]);
  });

  test("editing it replaces neither the real name nor the first meeting", async () => {
    const patch = { name: "Red jacket", place: "Mixer", connectedAt: new Date().toISOString() };

    const contacts = await submitBehindWaitingScan((device, id) =>
      device.submit(updateContact, { id, ...patch }),
    );

    expect(contacts).toMatchObject([
      {
        name: "Sam Hale",
        place: "Founders Summit",
        connectedAt: "2025-03-14T10:00:00.000Z",
        notes: "Also saved as: Red jacket\nAlso met at: Mixer",
      },
    ]);
  });
});

test("a share-back is not sent ahead of an edit that hides a field", async () => {
  const [ana, sam] = await createPair();
  const device = await startScopedDevice(server, sam);
  device.setNetworkMode("offline");

  await device.submit(updateProfile, { sharedFields: [] });
  await device.submit(saveScan, buildScan(ana, { shareBack: true }));

  expect([...iterateSendableEntries(device.listOutboxEntries())]).toMatchObject([
    { commandName: "updateProfile" },
  ]);
});

test("joining an event circle waits for a profile edit that is being retried", async () => {
  const [ana, sam] = await createPair();
  const event = await createTestEvent(ana);
  const device = await startScopedDevice(server, sam);
  const { transport } = device.services;
  const { sendRequest } = transport;
  const sendWrite = vi.fn(sendRequest).mockResolvedValueOnce({ status: 503, data: {} });
  transport.sendRequest = (request) =>
    request.route.method === "GET" ? sendRequest(request) : sendWrite(request);
  await device.submit(updateProfile, { phone: null });

  await device.store.dispatch(
    callRouteAndPull(eventRoutes.joinEvent, { joinCode: event.joinCode, joinCircle: true }, [
      sam.id,
    ]),
  );

  expect(sendWrite.mock.calls.map(([{ route }]) => route.path)).toEqual([
    "/me",
    "/me",
    "/events/join",
  ]);
});

test("a pending share-back loses a field that its sender switches off", async () => {
  const [ana, sam] = await createPair();
  await scanMember(sam, ana, { shareBack: true });
  const device = await startScopedDevice(server, ana);

  await sam.api.call(updateProfile.route, { sharedFields: [] });

  await expect
    .poll(() => device.listRecords(suggestionCollection)[0].details)
    .toEqual({ id: sam.id, name: "Sam Hale" });
});

test("a conversation follows the other member's new name", async () => {
  const [ana, sam] = await createPair();
  await sendText(sam, ana, "Hello");
  const device = await startScopedDevice(server, ana);

  await sam.api.call(updateProfile.route, { name: "Sam Ortega" });

  await expect
    .poll(() => device.listRecords(conversationCollection)[0].member.name)
    .toBe("Sam Ortega");
});

test("exporting attendees again does not restore one that I deleted", async () => {
  const [ana, sam] = await createPair();
  const event = await createTestEvent(await server.createMember());
  await Promise.all([joinByCode(ana, event), joinByCode(sam, event)]);
  await ana.api.call(eventRoutes.exportAttendees, { id: event.id });
  const [contact] = await listContacts(ana);
  await ana.api.call(contactRoutes.deleteContact, { id: contact.id });

  const counts = await ana.api.call(eventRoutes.exportAttendees, { id: event.id });

  expect(counts).toEqual({ addedCount: 0, skippedCount: 1 });
  expect(await listContacts(ana)).toEqual([]);
});

test("issuing again hands a link ticket to the member that its contact has become", async () => {
  const [ana, sam] = await createPair();
  const event = await createTestEvent(ana);
  const contact = await ana.api.call(contactRoutes.createContact, { id: createId(), name: "Sam" });
  const ticket = await issueTicket(ana, event, contact.id);
  await scanMember(ana, sam, { contactId: contact.id });

  expect(await issueTicket(ana, event, contact.id)).toMatchObject({
    id: ticket.id,
    holderUserId: sam.id,
  });
});

test("unblocking brings a pending invitation back to the device", async () => {
  const [ana, sam] = await createPair();
  await inviteMember(
    sam,
    await sam.api.call(circleRoutes.createCircle, { id: createId(), name: "Founders" }),
    ana,
  );
  await ana.api.call(blockMember.route, { memberId: sam.id, name: "Sam Hale" });
  const device = await startScopedDevice(server, ana);

  await ana.api.call(unblockMember.route, { memberId: sam.id });

  await expect.poll(() => device.listRecords(circleInvitationCollection)).toHaveLength(1);
});

test("a goal set offline on a circle that I have lost gets a private copy of the circle", async () => {
  const [ana, sam] = await createPair();
  const circle = await sam.api.call(circleRoutes.createCircle, {
    id: createId(),
    name: "Founders",
    visibility: "public",
  });
  await ana.api.call(circleRoutes.joinCircle, { id: circle.id });
  await removeMember(sam, circle, ana);

  await ana.api.call(goalRoutes.createGoal, {
    id: createId(),
    targetType: "circle",
    targetId: circle.id,
    circleName: "Founders",
    everyDays: 30,
  });

  expect((await startScopedDevice(server, ana)).listRecords(circleCollection)).toMatchObject([
    { id: circle.id, ownerId: ana.id },
  ]);
});

test.each([
  ["sent", "sent", "message"],
  ["sent", "received", "message"],
  ["received", "sent", "message"],
  ["received", "received", "message_received"],
])(
  "a message %s before a merge and one %s after it share the day's entry",
  async (first, second, kind) => {
    const [ana, sam] = await createPair();
    const exchangeMessage = (direction: string) =>
      direction === "sent" ? sendText(ana, sam, "Hello") : sendText(sam, ana, "Hello");
    const { contact: scannedContact } = await scanMember(ana, sam);
    const { id } = await ana.api.call(contactRoutes.createContact, { id: createId(), name: "Sam" });
    await exchangeMessage(first);

    await ana.api.call(contactRoutes.mergeContacts, { id, duplicateId: scannedContact.id });
    await exchangeMessage(second);

    const entries = (await startScopedDevice(server, ana)).listRecords(timelineCollection);
    expect(entries.filter((entry) => entry.kind !== "scan")).toMatchObject([
      { contactId: id, kind },
    ]);
  },
);

test("a contact's interactions are listed under the id that a merge retired", async () => {
  const [ana, sam] = await createPair();
  const { contact: scannedContact } = await scanMember(ana, sam);
  const { id } = await ana.api.call(contactRoutes.createContact, { id: createId(), name: "Sam" });
  await ana.api.call(contactRoutes.mergeContacts, { id, duplicateId: scannedContact.id });

  const page = await ana.api.call(timelineRoutes.listInteractions, {
    contactId: scannedContact.id,
  });

  expect(page.items).toMatchObject([{ contactId: id, kind: "scan" }]);
});
