import { formatCode } from "@kithline/domain/codes/codes";
import { accountRoutes } from "@kithline/domain/accounts/routes";
import { profileRoutes } from "@kithline/domain/profile/routes";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { type ApiMember, createApiClient, createApiMember } from "../../dev/api-member";
import {
  openMyProfile,
  pickProfilePhoto,
  REFUSAL_MESSAGE,
  refuseNextProfileWrite,
  saveBio,
} from "../support/account-actions";
import { getControl, getField, getText, signIn, tap } from "../support/app-actions";
import { expect, test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { createUniqueEmail } from "../support/test-server";

const BIO = "I build tools for field researchers.";
// On a scale of 0 to 255. A light screen measures above 200.
const MAX_DARK_BRIGHTNESS = 90;

function pollProfile({ api }: ApiMember) {
  return expect.poll(() => api.call(profileRoutes.getProfile, {}));
}

async function measureBrightness(screenshot: Buffer) {
  return (await sharp(screenshot).stats()).channels[1]!.mean;
}

async function recordFrames(page: Page, action: () => Promise<void>) {
  const frames: Buffer[] = [];
  const session = await page.context().newCDPSession(page);
  session.on("Page.screencastFrame", ({ data, sessionId }) => {
    frames.push(Buffer.from(data, "base64"));
    session.send("Page.screencastFrameAck", { sessionId }).catch(() => undefined);
  });
  await session.send("Page.startScreencast", { format: "jpeg", maxWidth: 100 });
  await action();
  await session.detach();
  return frames;
}

async function readDeviceStorage(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test("acceptance 1: fresh profile", async ({ openApp, server }) => {
  const email = createUniqueEmail();
  const page = await openApp();
  await signIn(page, server, email);
  await getField(page, "Name").fill("Ana Reyes");
  await tap(page, "Save");
  await expect(getText(page, "No reminders yet")).toBeVisible();

  await tap(page, "My QR");

  const member = await createApiMember(server, email, {});
  await expect(getControl(page, "My QR code", "img")).toBeVisible();
  await expect(getText(page, formatCode(member.user.shareToken))).toBeVisible();
  await pollProfile(member).toMatchObject({ name: "Ana Reyes", email: null });
});

test("acceptance 12: dark theme", async ({ openApp, server }) => {
  const page = await openApp(await server.createMember(), { colorScheme: "light" });
  expect(await measureBrightness(await page.screenshot())).toBeGreaterThan(MAX_DARK_BRIGHTNESS);
  await tap(page, "Profile and settings");
  await tap(page, "Dark", "radio");
  await expect(getControl(page, "Dark", "radio")).toBeChecked();
  await tap(page, "Back");
  await getControl(page, "Home", "tab").waitFor();
  const tabs = await page
    .getByRole("tablist")
    .filter({ has: getControl(page, "Home", "tab") })
    .getByRole("tab")
    .all();
  expect(tabs.length).toBeGreaterThan(1);
  for (const tab of tabs) {
    await tab.click();
    await expect(tab).toHaveAttribute("aria-selected", "true");
    expect(await measureBrightness(await page.screenshot())).toBeLessThan(MAX_DARK_BRIGHTNESS);
  }

  await setNetworkMode(page, "offline");
  const frames = await recordFrames(page, async () => {
    await page.reload();
    await tap(page, "Profile and settings");
    await expect(getControl(page, "Dark", "radio")).toBeChecked();
  });

  expect(frames.length).toBeGreaterThan(1);
  expect(Math.max(...(await Promise.all(frames.map(measureBrightness))))).toBeLessThan(
    MAX_DARK_BRIGHTNESS,
  );
});

test("a photo and a link saved offline reach the card after a restart", async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  const page = await openApp(member);
  await setNetworkMode(page, "offline");
  await openMyProfile(page);
  await pickProfilePhoto(page);
  await tap(page, "Add link");
  await getField(page, "Address").fill("linkedin.com/in/x");
  await tap(page, "Done");
  await tap(page, "Save");
  await getText(page, "Profile saved.").waitFor();

  await page.reload();
  await getControl(page, "Home", "tab").waitFor();
  await setNetworkMode(page, "online");

  await pollProfile(member).toMatchObject({
    photoUrl: expect.stringContaining("/media/"),
    socialLinks: [{ type: "linkedin", url: "https://linkedin.com/in/x" }],
  });
  const avatar = getControl(page, "Profile and settings").locator('img[src*="/media/"]');
  await expect(avatar).toHaveJSProperty("naturalWidth", 720);
});

test("sign-out warns about unsent writes, then clears the device", async ({ openApp, server }) => {
  const member = await server.createMember({ region: "GB" });
  const page = await openApp(member);
  await setNetworkMode(page, "offline");
  await saveBio(page, BIO);
  expect(await readDeviceStorage(page)).toContain(BIO);

  await tap(page, "Profile and settings");
  await tap(page, "Sign out");
  await expect(getText(page, /You will lose 1 change that/)).toBeVisible();
  await getControl(page, "Sign out").last().click();

  await expect(getText(page, "Welcome to Kithline")).toBeVisible();
  await expect
    .poll(() => readDeviceStorage(page))
    .not.toMatch(new RegExp(`${member.id}|${BIO}|sessionToken`));
});

test("a revoked session returns to Sign-in and keeps its unsent writes", async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  const page = await openApp(member, {});
  await setNetworkMode(page, "offline");
  await saveBio(page, BIO);
  const token = await page.evaluate(() => localStorage.getItem("kithline.sessionToken"));
  await createApiClient(server.url, token).call(accountRoutes.signOut, {});
  // Without a socket, only the 401 can end the session.
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());

  await setNetworkMode(page, "online");
  await signIn(page, server, member.email);

  await pollProfile(member).toMatchObject({ bio: BIO });
});

test("deleting the account needs a connection, then erases it everywhere", async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  const page = await openApp(member);
  await tap(page, "Profile and settings");
  await tap(page, "Delete account");
  await setNetworkMode(page, "offline");
  await tap(page, "Delete my account");
  await expect(getText(page, /This needs a connection/)).toBeVisible();

  await setNetworkMode(page, "online");
  await tap(page, "Delete my account");

  await expect(getText(page, "Welcome to Kithline")).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(member.id);
  await signIn(page, server, member.email);
  await expect(getField(page, "Name")).toHaveValue("");
});

test("a refused write keeps its text across a restart, and Retry sends it", async ({
  openApp,
  server,
}) => {
  const member = await server.createMember({ region: "GB" });
  const page = await openApp(member);
  await refuseNextProfileWrite(page);
  await saveBio(page, BIO);
  await getText(page, "1 change couldn't be saved").waitFor();
  await page.reload();
  await tap(page, "Review");
  await expect(getText(page, REFUSAL_MESSAGE)).toBeVisible();
  await expect(getText(page, BIO)).toBeVisible();

  await tap(page, "Retry");

  await expect(getText(page, "Everything is saved")).toBeVisible();
  await pollProfile(member).toMatchObject({ bio: BIO });
});

test("discarding a refused write leaves the earlier value", async ({ openApp, server }) => {
  const page = await openApp(await server.createMember({ region: "GB", bio: "Earlier bio" }));
  await refuseNextProfileWrite(page);
  await saveBio(page, BIO);
  await tap(page, "Review");
  await tap(page, "Discard");
  await tap(page, "Discard change");
  await expect(getText(page, "Everything is saved")).toBeVisible();

  await tap(page, "Back");
  await openMyProfile(page);

  await expect(getField(page, "Bio")).toHaveValue("Earlier bio");
});
