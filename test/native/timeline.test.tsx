import { buildContact, type Contact, contactCollection } from "@kithline/domain/contacts/contact";
import { createId } from "@kithline/domain/ids";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { act, screen } from "@testing-library/react-native";
import { createMemoryServer } from "../stand-ins/memory-server";
import { press, renderApp } from "./render-app";

async function openContactFromHistory(fields: Partial<Contact> = {}) {
  const server = createMemoryServer();
  const session = server.saveMember({ name: "Ana Reyes" });
  const ownerId = session.user.id;
  const contact = buildContact(
    { ownerId, now: new Date().toISOString() },
    {
      id: createId(),
      name: "Ben Adler",
      phone: "+44 7700 900142",
      place: "Design Week",
      ...fields,
    },
  );
  server.putRecords(ownerId, contactCollection, [contact]);
  const app = await renderApp(server, session);
  await press("History");
  await press(/Met Ben Adler/);
  return { ...app, listEntries: () => server.listRecords(ownerId, timelineCollection) };
}

test("logging takes two taps", async () => {
  const { listEntries } = await openContactFromHistory();

  await press("Log");
  await press("Meeting");

  expect(listEntries()).toMatchObject([{ kind: "meeting", summary: "" }]);
});

test("a call is offered for logging only after the app returns to the foreground", async () => {
  const { foreground, services, listEntries } = await openContactFromHistory();

  await press("Call");
  expect(services.externalApps.openUrl).toHaveBeenCalledWith("tel:+447700900142");
  expect(screen.queryByText("Log this?")).toBeNull();
  await act(async () => foreground.emit());
  await press("Log call");

  expect(listEntries()).toMatchObject([{ kind: "call" }]);
});

test("a missing messenger is named, and nothing is offered for logging", async () => {
  const { foreground, services } = await openContactFromHistory();
  jest.mocked(services.externalApps.openUrl).mockResolvedValue(false);

  await press("Open in a messenger");
  await press(/Telegram/);
  await act(async () => foreground.emit());

  expect(await screen.findByText("Telegram isn't installed on this device.")).toBeTruthy();
  expect(screen.queryByText("Log this?")).toBeNull();
});

test("a social link opens in another app", async () => {
  const url = "https://studio.example/ben";
  const { services } = await openContactFromHistory({ socialLinks: [{ type: "website", url }] });

  await press("Details", "tab");
  await press(/studio.example/, "link");

  expect(services.externalApps.openUrl).toHaveBeenCalledWith(url);
});
