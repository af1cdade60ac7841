import { contactCollection } from "@kithline/domain/contacts/contact";
import { fireEvent, screen } from "@testing-library/react-native";
import { createMemoryServer } from "../stand-ins/memory-server";
import { buildTestContact } from "../support/contact-records";
import { press, renderApp, typeInto } from "./render-app";

async function openContactsTab(overrides = {}) {
  const server = createMemoryServer();
  const session = server.saveMember({ name: "Ana Reyes" });
  const ownerId = session.user.id;
  server.putRecords(ownerId, contactCollection, [
    buildTestContact({ ownerId, name: "Ben Adler", notes: "Wants a pilot" }),
    buildTestContact({ ownerId, name: "Ivy Chen" }),
  ]);
  await renderApp(server, session, overrides);
  await press("Contacts", "tab");
  const findSavedContact = (name) =>
    server.listRecords(ownerId, contactCollection).find((contact) => contact.name === name);
  return { findSavedContact };
}

async function openManualEntry() {
  await press("Add contact");
  await press("Manual entry");
}

test("a search lists only its matches, each with its reason", async () => {
  await openContactsTab();
  await typeInto("Search contacts", "pilot");

  expect(await screen.findByText("Notes: Wants a pilot")).toBeTruthy();
  expect(screen.queryByText("Ivy Chen")).toBeNull();
});

test("manual entry saves a contact with the chosen introducer", async () => {
  const { findSavedContact } = await openContactsTab();
  await openManualEntry();
  await typeInto("Name", "Luis Ortega");
  await press("Choose a contact");
  await press(/Ivy Chen/);
  await press("Save");

  expect(findSavedContact("Luis Ortega")).toMatchObject({
    source: "manual",
    introducedById: findSavedContact("Ivy Chen").id,
  });
});

test.each([
  ["on the same day", 0, "Builders Breakfast"],
  ["on the next day", 86_400_000, ""],
])("the place that manual entry starts with %s", async (_description, elapsedMs, expectedPlace) => {
  let deviceTime = Date.now();
  await openContactsTab({ getDeviceTime: () => deviceTime });
  await openManualEntry();
  await typeInto("Name", "Luis Ortega");
  await typeInto("Where we met", "Builders Breakfast");
  await press("Save");
  await press("Back");

  deviceTime += elapsedMs;
  await openManualEntry();

  expect(screen.getByLabelText("Where we met").props.value).toBe(expectedPlace);
});

test("a long press starts a selection that can be deleted", async () => {
  const { findSavedContact } = await openContactsTab();
  fireEvent(await screen.findByRole("button", { name: /Ben Adler/ }), "longPress");
  await press("Actions");
  await press("Delete");

  expect(findSavedContact("Ben Adler").deletedAt).not.toBeNull();
  expect(findSavedContact("Ivy Chen").deletedAt).toBeNull();
});
