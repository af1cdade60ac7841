import { buildAppLink } from "@kithline/domain/codes/codes";
import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import { getText, tap } from "../support/app-actions";
import { test } from "../support/browser-fixtures";
import { captureScreen } from "./capture-screen";

test("My QR and the scanner", async ({ openApp, server, camera }) => {
  const tomas = await server.createMember(TEST_ACCOUNTS.tomas);
  const page = await openApp(await server.createMember(TEST_ACCOUNTS.ana));
  await tap(page, "My QR");
  await captureScreen(page, "my-qr");

  await camera.show(buildAppLink(tomas.user.shareToken));
  await tap(page, "Scan");
  await getText(page, tomas.user.name).waitFor();
  await captureScreen(page, "scan-preview");

  await tap(page, "Add");
  await captureScreen(page, "scan-added");
});
