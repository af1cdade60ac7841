import { buildAppLink } from "@kithline/domain/codes/codes";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { screen } from "@testing-library/react-native";
import { createMemoryServer } from "../stand-ins/memory-server";
import { press, renderApp, showToCamera } from "./render-app";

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
