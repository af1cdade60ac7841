import { readFile } from "node:fs/promises";
import { buildAppLink } from "@kithline/domain/codes/codes";
import { toBuffer as renderQrCode } from "qrcode";
import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import { getControl, getField, getText, goBack, signIn, tap } from "../support/app-actions";
import { expect, test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { listContacts, listInteractions, listSuggestions } from "../support/exchange-actions";

test("one scan with share-back connects both members", async ({ openApp, server, camera }) => {
  const ana = await server.createMember(TEST_ACCOUNTS.ana);
  const tomas = await server.createMember(TEST_ACCOUNTS.tomas);
  const tomasPage = await openApp(tomas);
  await camera.show(buildAppLink(tomas.user.shareToken));
  const anaPage = await openApp(ana);

  await tap(anaPage, "Scan");
  await expect(getText(anaPage, "Tomas Lindqvist")).toBeVisible();
  await tap(anaPage, "Share my card back", "switch");
  await tap(anaPage, "Add");
  await tap(tomasPage, "Add Ana Reyes");

  await expect
    .poll(() => listContacts(tomas))
    .toMatchObject([{ linkedUserId: ana.id, email: TEST_ACCOUNTS.ana.email }]);
});

test("the web card works with JavaScript off", async ({ openApp, server }) => {
  const tomas = await server.createMember(TEST_ACCOUNTS.tomas);
  const page = await openApp(undefined, { javaScriptEnabled: false });
  await page.goto(`/p/${tomas.user.shareToken}`);

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tap(page, "Save contact", "link"),
  ]);
  expect(await readFile(await download.path(), "utf8")).toContain("FN:Tomas Lindqvist");

  await getField(page, "Name").fill("Zoë Sample");
  await getField(page, "Email").fill("zoe@example.com");
  await tap(page, "Send my details");

  await expect(getText(page, "Details sent")).toBeInViewport();
  expect(await listSuggestions(tomas)).toMatchObject([{ details: { name: "Zoë Sample" } }]);
});

test("a foreign code goes through the camera into an editable preview", async ({
  openApp,
  server,
  camera,
}) => {
  const ana = await server.createMember();
  await camera.show("MECARD:N:Núñez,Inés;TEL:+447700900555;EMAIL:ines@example.com;;");
  const page = await openApp(ana);

  await tap(page, "Scan");
  await expect(getField(page, "Name")).toHaveValue("Inés Núñez");
  await getField(page, "Company").fill("Alma Studio");
  await tap(page, "Add");

  await expect
    .poll(() => listContacts(ana))
    .toMatchObject([
      { name: "Inés Núñez", company: "Alma Studio", email: "ines@example.com", source: "qr" },
    ]);
});

for (const mode of ["offline", "unresponsive"] as const) {
  test(`a scan waits while the server is ${mode}`, async ({ openApp, server, camera }) => {
    const ana = await server.createMember();
    const tomas = await server.createMember(TEST_ACCOUNTS.tomas);
    await camera.show(buildAppLink(tomas.user.shareToken));
    const page = await openApp(ana);
    await setNetworkMode(page, mode);

    await tap(page, "Scan");
    await getField(page, "Note").fill("Wants a pilot");
    await tap(page, "Add");
    await goBack(page, "Close scanner");
    await page.reload();
    await expect(getText(page, "Waiting for their card")).toBeVisible();
    await setNetworkMode(page, "online");

    await expect(getText(page, "Waiting for their card")).toBeHidden();
    expect(await listContacts(ana)).toMatchObject([{ name: "Tomas Lindqvist" }]);
    expect(await listInteractions(ana)).toMatchObject([{ summary: "Wants a pilot" }]);
  });
}

test("an offline card shows its details with no signal, and links on reconnect", async ({
  openApp,
  server,
  camera,
}) => {
  const ana = await server.createMember();
  const tomas = await server.createMember(TEST_ACCOUNTS.tomas);
  const tomasPage = await openApp(tomas, { deviceScaleFactor: 2 });
  await tap(tomasPage, "My QR");
  await tap(tomasPage, "Offline card", "tab");
  await camera.show(await tomasPage.screenshot());
  const page = await openApp(ana);
  await setNetworkMode(page, "offline");

  await tap(page, "Scan");
  await expect(getText(page, TEST_ACCOUNTS.tomas.phone)).toBeVisible();
  await tap(page, "Add");
  await setNetworkMode(page, "online");

  await expect.poll(() => listContacts(ana)).toMatchObject([{ linkedUserId: tomas.id }]);
});

test("a link opens its preview after sign-in, and only once", async ({ openApp, server }) => {
  const ana = await server.createMember();
  const tomas = await server.createMember(TEST_ACCOUNTS.tomas);
  const page = await openApp();
  await page.goto(`/p/${tomas.user.shareToken}`);
  await tap(page, "Use Kithline in this browser", "link");

  await signIn(page, server, ana.email);

  await expect(getControl(page, "Tomas Lindqvist", "heading")).toBeVisible();
  await expect(page).toHaveURL(/\/app\/home$/);
});

test("a code is read from a saved picture without the camera", async ({ openApp, server }) => {
  const tomas = await server.createMember(TEST_ACCOUNTS.tomas);
  const buffer = await renderQrCode(buildAppLink(tomas.user.shareToken));
  const page = await openApp(await server.createMember(), { permissions: [] });
  await tap(page, "Scan");

  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tap(page, "Scan a picture"),
  ]);
  await chooser.setFiles({ name: "card.png", mimeType: "image/png", buffer });

  await expect(getText(page, "Tomas Lindqvist")).toBeVisible();
});
