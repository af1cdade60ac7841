import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import {
  openMyProfile,
  pickProfilePhoto,
  refuseNextProfileWrite,
  saveBio,
} from "../support/account-actions";
import { getField, getText, tap } from "../support/app-actions";
import { test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { createUniqueEmail } from "../support/test-server";
import { captureScreen } from "./capture-screen";

test("sign-in and profile setup", async ({ openApp, server }) => {
  const email = createUniqueEmail();
  const page = await openApp();
  await getField(page, "Email").waitFor();
  await captureScreen(page, "sign-in");

  await getField(page, "Email").fill(email);
  await setNetworkMode(page, "offline");
  await tap(page, "Email me a code");
  await captureScreen(page, "sign-in-offline");

  await setNetworkMode(page, "online");
  await tap(page, "Email me a code");
  await getField(page, "Six-digit code").fill("123");
  await captureScreen(page, "sign-in-code");

  await getField(page, "Six-digit code").fill("123456");
  await captureScreen(page, "sign-in-wrong-code");

  await getField(page, "Six-digit code").fill(server.inbox.getLatestCode(email));
  await getField(page, "Name").fill(TEST_ACCOUNTS.ana.name);
  await captureScreen(page, "profile-setup");

  await tap(page, "Add link");
  await getField(page, "Address").fill("linkedin.com/in/example");
  await captureScreen(page, "profile-link");
  await tap(page, "Done");

  await tap(page, "Save");
  await getText(page, "No reminders yet").waitFor();
  await captureScreen(page, "home-empty");

  await tap(page, "Profile and settings");
  await captureScreen(page, "settings");

  await tap(page, /^Sign out other devices/);
  await captureScreen(page, "sign-out-other-devices");
  await tap(page, "Sign them out");
  await getText(page, "Your other devices are signed out.").waitFor();
  await captureScreen(page, "settings-account");
});

test("my profile, unsent changes and leaving", async ({ openApp, server }) => {
  const page = await openApp(await server.createMember({ ...TEST_ACCOUNTS.ana, region: "GB" }));
  await openMyProfile(page);
  await pickProfilePhoto(page);
  await getField(page, "Email").fill("ana@fieldnote");
  await tap(page, "Save");
  await captureScreen(page, "profile-invalid");
  await tap(page, "Back");
  await tap(page, "Discard");

  await tap(page, /^Unsent changes/);
  await captureScreen(page, "unsent-changes-empty");
  await page.goto("/app");

  await refuseNextProfileWrite(page);
  await saveBio(page, "I run partnerships at Fieldnote, and host the Harbour Mixer.");
  await getText(page, "1 change couldn't be saved").waitFor();
  await setNetworkMode(page, "offline");
  await saveBio(page, "I run partnerships at Fieldnote.");
  await tap(page, "Review");
  await captureScreen(page, "unsent-changes");
  await tap(page, "Back");

  await tap(page, "Profile and settings");
  await tap(page, "Sign out");
  await captureScreen(page, "sign-out-unsent");
  await tap(page, "Cancel");

  await tap(page, "Delete account");
  await tap(page, "Delete my account");
  await captureScreen(page, "delete-account-offline");
});
