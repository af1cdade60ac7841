import { contactCollection } from "@kithline/domain/contacts/contact";
import type { FieldValue } from "@kithline/domain/formats/field-value";
import { screen } from "@testing-library/react-native";
import { createMemoryServer } from "../stand-ins/memory-server";
import { press, renderApp } from "./render-app";

async function openAddressBook(people: FieldValue[][] | null) {
  const server = createMemoryServer();
  const session = server.saveMember({ name: "Ana Reyes" });
  const { services } = await renderApp(server, session, {
    addressBook: { readPeople: async () => people },
  });
  await press("Profile and settings");
  await press(/^Import contacts/);
  await press("Pick from my phone");
  return { services, listContacts: () => server.listRecords(session.user.id, contactCollection) };
}

test("only the people picked from the phone's contacts are imported", async () => {
  const { listContacts } = await openAddressBook([
    [{ field: "name", text: "Ben Adler" }],
    [{ field: "name", text: "Ivy Chen" }],
  ]);

  await press(/Ivy Chen/, "checkbox");
  await press("Import 1 contact");

  expect(listContacts()).toMatchObject([{ name: "Ivy Chen", source: "import" }]);
});

test("going back from the preview asks before it drops the choices", async () => {
  await openAddressBook([[{ field: "name", text: "Ivy Chen" }]]);
  await press(/Ivy Chen/, "checkbox");

  await press("Back");
  await press("Keep editing");

  expect(await screen.findByRole("checkbox", { name: /Ivy Chen/ })).toBeChecked();
});

test("denied access to the phone's contacts offers the system settings", async () => {
  const { services } = await openAddressBook(null);

  await press("Open settings");

  expect(services.externalApps.openSystemSettings).toHaveBeenCalled();
});
