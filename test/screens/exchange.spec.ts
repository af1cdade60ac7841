import { buildAppLink, buildWebLink } from "@kithline/domain/codes/codes";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createId } from "@kithline/domain/ids";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { postDetailsForm } from "../../dev/details-form";
import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import { enterCode, getControl, getField, getText, tap } from "../support/app-actions";
import { test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { putContact } from "../support/contact-records";
import { scanMember } from "../support/exchange-actions";
import { captureScreen } from "./capture-screen";

test("My QR", async ({ openApp, server }) => {
  const page = await openApp(await server.createMember(TEST_ACCOUNTS.ana));
  await tap(page, "My QR");
  await captureScreen(page, "my-qr");
  await tap(page, "Web link", "tab");
  await captureScreen(page, "my-qr-web-link");
  await tap(page, "Offline card", "tab");
  await captureScreen(page, "my-qr-offline-card");
});

test("the scanner and a member's preview", async ({ openApp, server, camera }) => {
  const ana = await server.createMember(TEST_ACCOUNTS.ana);
  const ivy = await server.createMember(TEST_ACCOUNTS.ivy);
  const tomas = await server.createMember(TEST_ACCOUNTS.tomas);
  await ana.api.call(contactRoutes.createContact, {
    id: createId(),
    name: "Ivy C.",
    email: TEST_ACCOUNTS.ivy.email,
  });
  await camera.show(buildAppLink(ivy.user.shareToken));
  const page = await openApp(ana);

  await tap(page, "Scan");
  await tap(page, "Same person", "radio");
  await tap(page, "Set place");
  await getField(page, "Where you met").fill("Founders Summit");
  await captureScreen(page, "scan-same-person");
  await tap(page, "Add");
  await captureScreen(page, "scan-added");
  await enterCode(page, tomas.user.shareToken);
  await getControl(page, "View").waitFor({ state: "hidden", timeout: 10_000 });
  await captureScreen(page, "scan-preview");
});

test("a contact's link", async ({ openApp, server }) => {
  const ana = await server.createMember(TEST_ACCOUNTS.ana);
  const ivy = await server.createMember(TEST_ACCOUNTS.ivy);
  await scanMember(ana, ivy);
  const page = await openApp(ana);
  await page.goto(buildWebLink("/app", ivy.user.shareToken));
  await getText(page, "Already in your contacts").waitFor();
  await captureScreen(page, "link-known-contact");
});

test("other apps' codes", async ({ openApp, server, camera }) => {
  const ana = await server.createMember();
  await putContact(ana, { name: "Inés N.", phone: "+447700900555" });
  const page = await openApp(ana);
  await camera.show("WIFI:T:nopass;S:Hall 2;;");
  await tap(page, "Scan");
  await getControl(page, "OK").waitFor();
  await captureScreen(page, "scan-unsupported");

  await camera.show("MECARD:N:Núñez,Inés;ORG:Alma;TEL:+447700900555;URL:alma.example/ines;;");
  await page.reload();
  await getField(page, "Name").waitFor();
  await captureScreen(page, "scan-foreign");
});

test("a scan with no camera and no signal", async ({ openApp, server }) => {
  const tomas = await server.createMember(TEST_ACCOUNTS.tomas);
  const page = await openApp(await server.createMember(TEST_ACCOUNTS.ana), { permissions: [] });
  await tap(page, "Scan");
  await captureScreen(page, "scan-denied");

  await setNetworkMode(page, "offline");
  await enterCode(page, tomas.user.shareToken);
  await getField(page, "Name (optional)").fill("Tomas");
  await getField(page, "Note").fill("Wants an intro to our data team.");
  await captureScreen(page, "scan-offline");
  await tap(page, "Add");
  await tap(page, "Close scanner");
  await captureScreen(page, "home-waiting-scan");

  await tomas.api.call(profileRoutes.refreshShareToken, {});
  await setNetworkMode(page, "online");
  await page.reload();
  await tap(page, "Finish");
  await captureScreen(page, "scan-finish-by-hand");
});

test("cards shared back", async ({ openApp, server }) => {
  const ana = await server.createMember(TEST_ACCOUNTS.ana);
  await scanMember(await server.createMember(TEST_ACCOUNTS.tomas), ana, { shareBack: true });
  await postDetailsForm(server.url, ana.user.shareToken, {
    ...TEST_ACCOUNTS.lena,
    message: "We spoke after your talk.",
  });
  const page = await openApp(ana);
  await getText(page, "Lena Okafor").waitFor();
  await captureScreen(page, "home-shared-cards");
  await tap(page, /^Lena Okafor/);
  await captureScreen(page, "shared-card");
});

test("the web card", async ({ openApp, server }) => {
  const ana = await server.createMember({ ...TEST_ACCOUNTS.ana, phone: "+44 7700 900111" });
  const page = await openApp();
  await page.goto(`/p/${ana.user.shareToken}`);
  await captureScreen(page, "web-card");

  await getField(page, "Name").fill("Mateo Ferreira");
  await tap(page, "Send my details");
  await getText(page, "Enter an email address or a phone number.").waitFor();
  await captureScreen(page, "web-card-form-error");
  await getField(page, "Email").fill("mateo@almastudio.example");
  await tap(page, "Send my details");
  await getText(page, "Details sent").waitFor();
  await captureScreen(page, "web-card-sent");

  await ana.api.call(profileRoutes.refreshShareToken, {});
  await page.reload();
  await captureScreen(page, "web-card-expired");
});
