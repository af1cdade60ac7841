import { setTimeout as sleep } from "node:timers/promises";
import type { Session } from "@kithline/domain/accounts/routes";
import { buildAppLink } from "@kithline/domain/codes/codes";
import { buildContact, type Contact, contactCollection } from "@kithline/domain/contacts/contact";
import { createCodeExpiredError } from "@kithline/domain/errors";
import { createId } from "@kithline/domain/ids";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { act, screen } from "@testing-library/react-native";
import { createMemoryServer, type MemoryServer } from "../stand-ins/memory-server";
import { press, renderApp, showToCamera, typeInto } from "./render-app";

test("scanning a member's code and tapping Add saves the contact", async () => {
  const server = createMemoryServer();
  const ana = server.saveMember({ name: "Ana Reyes" });
  const tomas = server.saveMember({ name: "Tomas Lindqvist" });
  await renderApp(server, ana);

  await press("Scan");
  await showToCamera(buildAppLink(tomas.user.shareToken));
  await screen.findByText("Tomas Lindqvist");
  await press("Add");

  expect(server.listRecords(ana.user.id, contactCollection)).toMatchObject([
    { name: "Tomas Lindqvist", source: "qr" },
  ]);
});

test("My QR brightens the screen only while it is shown", async () => {
  const server = createMemoryServer();
  const { services } = await renderApp(server, server.saveMember({ name: "Ana Reyes" }));

  await press("My QR");
  expect(services.display.setFullBrightness).toHaveBeenLastCalledWith(true);

  await press("Back");
  expect(services.display.setFullBrightness).toHaveBeenLastCalledWith(false);
});

/** Holds every card look-up until the returned function is called. */
function holdCardRequests(server: MemoryServer) {
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  const { sendRequest } = server.transport;
  server.transport.sendRequest = async (request) => {
    if (request.route === profileRoutes.getCard) await released;
    return sendRequest(request);
  };
  return releaseRequests;
}

function createMembers() {
  const server = createMemoryServer();
  const ana = server.saveMember({ name: "Ana Reyes" });
  const tomas = server.saveMember({ name: "Tomas Lindqvist" });
  const saveContact = (fields: Partial<Contact>) => {
    const owner = { ownerId: ana.user.id, now: ana.user.createdAt };
    const contact = buildContact(owner, { id: createId(), name: "Tomas Lindqvist", ...fields });
    server.putRecords(ana.user.id, contactCollection, [contact]);
    return contact;
  };
  return { server, ana, tomas, saveContact, tomasLink: buildAppLink(tomas.user.shareToken) };
}

test("a typed code is offered again for correction", async () => {
  const { server, ana } = createMembers();
  await renderApp(server, ana);
  await press("Scan");
  await press("Enter a code");
  await typeInto("Code", ana.user.shareToken);
  await press("Continue");
  await press("OK");

  await press("Enter a code");

  expect(screen.getByDisplayValue(ana.user.shareToken)).toBeOnTheScreen();
});

test("with no signal, someone without Kithline is shown the offline card", async () => {
  const { server, ana } = createMembers();
  const { connectivity } = await renderApp(server, ana);
  await press("My QR");
  act(() => connectivity.emit(false));

  await press("They don't have Kithline?");

  expect(screen.getByRole("tab", { name: "Offline card" })).toBeSelected();
});

function launchWithLink(server: MemoryServer, session: Session, link: string) {
  return renderApp(server, session, {
    subscribeToLinks(listener) {
      listener(link);
      return () => undefined;
    },
  });
}

test("the link that launches the app opens its preview", async () => {
  const { server, ana, tomasLink } = createMembers();

  await launchWithLink(server, ana, tomasLink);

  expect(await screen.findByText("Tomas Lindqvist")).toBeOnTheScreen();
});

test("opening a contact's link logs no scan", async () => {
  const { server, ana, tomas, tomasLink, saveContact } = createMembers();
  saveContact({ linkedUserId: tomas.user.id });

  await launchWithLink(server, ana, tomasLink);
  await press("Open");

  expect(screen.getByRole("tab", { name: "Timeline" })).toBeOnTheScreen();
  expect(server.listRecords(ana.user.id, timelineCollection)).toEqual([]);
});

test("a look-up that finishes before the sheet mounts is not repeated", async () => {
  const { server, ana } = createMembers();
  const getCard = jest.fn(() => Promise.reject(createCodeExpiredError()));
  server.setHandler(profileRoutes.getCard, getCard);
  await renderApp(server, ana);
  await press("Scan");
  const camera = await screen.findByTestId("camera", { includeHiddenElements: true });

  // React defers rendering until `act` returns.
  await act(async () => {
    camera.props.onBarcodeScanned({ data: buildAppLink("PQM3V8ZKT1XWC7PYD") });
    await sleep(10);
  });

  expect(await screen.findByText("Code expired")).toBeOnTheScreen();
  expect(getCard).toHaveBeenCalledTimes(1);
});

test("a rescan keeps a note that was typed before the card arrived", async () => {
  const { server, ana, tomas, tomasLink, saveContact } = createMembers();
  const contact = saveContact({ linkedUserId: tomas.user.id });
  const releaseCardRequests = holdCardRequests(server);
  await renderApp(server, ana);
  await press("Scan");
  await showToCamera(tomasLink);
  await typeInto("Note", "Wants a pilot");

  releaseCardRequests();
  await press("Save to timeline");

  expect(server.listRecords(ana.user.id, timelineCollection)).toMatchObject([
    { contactId: contact.id, summary: "Wants a pilot" },
  ]);
});

test("answering Same person links the existing contact", async () => {
  const { server, ana, tomas, tomasLink, saveContact } = createMembers();
  const contact = saveContact({});
  await renderApp(server, ana);
  await press("Scan");
  await showToCamera(tomasLink);

  await press("Same person", "radio");
  await press("Add");

  expect(server.listRecords(ana.user.id, contactCollection)).toMatchObject([
    { id: contact.id, linkedUserId: tomas.user.id },
  ]);
});

test("the place and the share-back switch carry over to the next scan", async () => {
  const { server, ana, tomasLink } = createMembers();
  const ivyLink = buildAppLink(server.saveMember({ name: "Ivy Chen" }).user.shareToken);
  await renderApp(server, ana, { scanSavedPicture: async () => [ivyLink] });
  await press("Scan");
  await showToCamera(tomasLink);
  await press("Set place");
  await typeInto("Where you met", "Founders Summit");
  await press("Share my card back", "switch");
  await press("Add");

  await press("Scan a picture");

  expect(await screen.findByText("Met at Founders Summit")).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Share my card back" })).toBeChecked();
});

test("a waiting scan whose code has expired is finished by hand with its note", async () => {
  const { server, ana } = createMembers();
  holdCardRequests(server);
  await renderApp(server, ana);
  await press("Scan");
  await showToCamera(buildAppLink("PQM3V8ZKT1XWC7PYD"));
  await typeInto("Note", "Wants a pilot");
  await press("Add");
  await press("Close scanner");

  await press("Finish");
  await typeInto("Name", "Tomas");
  await press("Add");

  expect(server.listRecords(ana.user.id, contactCollection)).toMatchObject([{ name: "Tomas" }]);
  expect(server.listRecords(ana.user.id, timelineCollection)).toMatchObject([
    { summary: "Wants a pilot" },
  ]);
});

test("my own code says That's you", async () => {
  const { server, ana } = createMembers();
  await renderApp(server, ana);
  await press("Scan");

  await showToCamera(buildAppLink(ana.user.shareToken));

  expect(screen.getByText("That's you")).toBeOnTheScreen();
});

test("a profile link that a contact already has is logged on that contact", async () => {
  const { server, ana, saveContact } = createMembers();
  const url = "https://www.linkedin.com/in/tomas";
  const contact = saveContact({ socialLinks: [{ type: "linkedin", url }] });
  await renderApp(server, ana);
  await press("Scan");
  await showToCamera(url);

  await press("Same person", "radio");
  await press("Update contact");

  expect(server.listRecords(ana.user.id, timelineCollection)).toMatchObject([
    { contactId: contact.id },
  ]);
});
