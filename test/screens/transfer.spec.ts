import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createId } from "@kithline/domain/ids";
import { getControl, getField, getText, tap } from "../support/app-actions";
import { test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { chooseFile, openSettingsItem } from "../support/import-actions";
import { createUniqueEmail } from "../support/test-server";
import { captureScreen } from "./capture-screen";

const SHEET = `Name,Position,Company,Email,Stand,Met on
Ivy Chen,Founder,Loomwork,ivy@example.com,B4,03/04/2025
Ben Adler,Partner,Tidewater,ben@example.com,,03/04/2025
Bianca Rossi,Design Director,Studio Nove,bianca@example.com,C1,04/04/2025
,,,,A7,04/04/2025
ليلى حداد,Engineer,Qamar,layla@example.com,,04/04/2025
Maximiliane Annegret von Hohenlohe-Langenburg und Schillingsfürst,Counsel,Harbor Legal,,,
Luis Ortega,Community,Makers Guild,luis@example.com,,05/04/2025`;

test("import", async ({ openApp, server }) => {
  test.slow();
  const member = await server.createMember({ name: "Ana Reyes" });
  for (const person of [
    { name: "Luis Ortega", email: "luis@example.com" },
    { name: "Ben Adler" },
  ]) {
    await member.api.call(contactRoutes.createContact, { id: createId(), ...person });
  }
  const page = await openApp(member);
  await openSettingsItem(page, /^Import contacts/);
  await captureScreen(page, "import");

  await chooseFile(page, "leads.csv", Buffer.from("Name\nRené", "latin1"));
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "import-failed");

  await chooseFile(page, "Spring fair leads.csv", SHEET);
  await getControl(page, "5 new", "tab").waitFor();
  await captureScreen(page, "import-preview");

  await tap(page, "Columns");
  await captureScreen(page, "import-columns");
  await tap(page, /^Stand/);
  await captureScreen(page, "import-column-target");
  await tap(page, "Where we met", "radio");
  await tap(page, "Done");

  await tap(page, /^3 Apr/, "radio");
  await tap(page, "1 unreadable", "tab");
  await captureScreen(page, "import-unreadable");

  await setNetworkMode(page, "offline");
  await tap(page, "Import 5 contacts");
  await getText(page, /^Saved on this device/).waitFor();
  await captureScreen(page, "import-result-offline");
  await setNetworkMode(page, "online");
  await getText(page, "Saved to your account").waitFor();
  await captureScreen(page, "import-result");

  await tap(page, "Back");
  await tap(page, /^Import contacts/);
  await tap(page, "Undo");
  await captureScreen(page, "import-undo");
});

test("export and sign-in email", async ({ openApp, server }) => {
  test.slow();
  const member = await server.createMember({ name: "Ana Reyes" });
  await member.api.call(contactRoutes.createContact, { id: createId(), name: "Ivy Chen" });
  const page = await openApp(member);
  await openSettingsItem(page, /^Sign-in email/);
  await getField(page, "New email").fill(createUniqueEmail());
  await captureScreen(page, "change-email");

  await tap(page, "Email me a code");
  await getField(page, "Six-digit code").fill("123");
  await captureScreen(page, "change-email-code");

  await tap(page, "Back");
  await tap(page, /^Export contacts/);
  await captureScreen(page, "export");
});
