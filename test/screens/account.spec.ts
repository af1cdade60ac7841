import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import { getField, getText, tap } from "../support/app-actions";
import { test } from "../support/browser-fixtures";
import { createUniqueEmail } from "../support/test-server";
import { captureScreen } from "./capture-screen";

test("sign-in and profile setup", async ({ openApp, server }) => {
  const email = createUniqueEmail();
  const page = await openApp();
  await getField(page, "Email").waitFor();
  await captureScreen(page, "sign-in");

  await getField(page, "Email").fill(email);
  await tap(page, "Email me a code");
  await getField(page, "Six-digit code").fill("123");
  await captureScreen(page, "sign-in-code");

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
});
