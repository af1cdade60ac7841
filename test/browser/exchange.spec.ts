import type { Page } from "@playwright/test";
import { enterCode, getControl, getText, tap } from "../support/app-actions";
import { expect, test } from "../support/browser-fixtures";
import { listContacts, listInteractions } from "../support/exchange-actions";

async function photographMyQr(page: Page) {
  await tap(page, "My QR");
  await getControl(page, "My QR code", "img").waitFor();
  return page.screenshot();
}

for (const colorScheme of ["light", "dark"] as const) {
  test(`acceptance 2: scan and add a contact (${colorScheme} My QR)`, async ({
    openApp,
    server,
    camera,
  }) => {
    const ana = await server.createMember({ name: "Ana Reyes" });
    const ben = await server.createMember({ name: "Ben Adler" });
    await camera.show(await photographMyQr(await openApp(ben, { colorScheme })));

    const startTime = Date.now();
    const page = await openApp(ana);
    await tap(page, "Scan");
    await expect(getText(page, "Ben Adler")).toBeVisible();
    await tap(page, "Add");
    await tap(page, "Close scanner");
    await tap(page, "Contacts", "tab");

    await expect(getControl(page, /^Ben Adler/)).toBeVisible();
    await expect
      .poll(() => listContacts(ana))
      .toMatchObject([{ linkedUserId: ben.id, source: "qr" }]);
    const [{ connectedAt }] = await listContacts(ana);
    expect(Date.parse(connectedAt)).toBeGreaterThan(startTime);
    expect(Date.parse(connectedAt)).toBeLessThan(Date.now());
  });
}

test("acceptance 3: duplicate scan", async ({ openApp, server, camera }) => {
  const ana = await server.createMember({ name: "Ana Reyes" });
  await camera.show(
    await photographMyQr(await openApp(await server.createMember({ name: "Ben Adler" }))),
  );
  const page = await openApp(ana);
  await tap(page, "Scan");
  await expect(getText(page, "Ben Adler")).toBeVisible();
  await tap(page, "Add");
  await tap(page, "Close scanner");

  await tap(page, "Scan");

  await expect(getText(page, "You scanned their code.")).toHaveCount(2);
  await expect
    .poll(() => listInteractions(ana))
    .toMatchObject([{ kind: "scan" }, { kind: "scan" }]);
  expect(await listContacts(ana)).toHaveLength(1);
});

test("acceptance 4: refreshed token", async ({ openApp, server, camera }) => {
  const benPage = await openApp(await server.createMember({ name: "Ben Adler" }));
  await camera.show(await photographMyQr(benPage));
  await tap(benPage, "Refresh code");
  await tap(benPage, "Get a new code");
  await expect(getControl(benPage, "Refresh code")).toBeVisible();

  const page = await openApp(await server.createMember());
  await tap(page, "Scan");

  await expect(getText(page, "Code expired")).toBeVisible();
});

test("acceptance 11: camera permission", async ({ openApp, server }) => {
  const ben = await server.createMember({ name: "Ben Adler" });
  const page = await openApp(await server.createMember(), { permissions: [] });
  await tap(page, "Scan");
  await expect(getText(page, "Camera access is off")).toBeVisible();
  await expect(getControl(page, "Open settings")).toBeVisible();

  await enterCode(page, ben.user.shareToken.toLowerCase());

  await expect(getText(page, "Ben Adler")).toBeVisible();
});
