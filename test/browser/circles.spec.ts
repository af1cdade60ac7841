import { buildWebLink } from "@kithline/domain/codes/codes";
import { putCircle, putPost } from "../../dev/circle-actions";
import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import { getControl, getField, getText, signIn, tap } from "../support/app-actions";
import { expect, test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { openCircle, pickPostMedia, recordVideo } from "../support/circle-browser-actions";
import { fetchCircle, fetchPosts } from "../support/circle-state";
import { fetchContacts, putContact } from "../support/contact-records";
import { createImage } from "../support/test-media";
import type { TestServer } from "../support/test-server";

function createMembers(server: TestServer) {
  return Promise.all([TEST_ACCOUNTS.ana, TEST_ACCOUNTS.ivy].map(server.createMember));
}

test("a posted video reaches another member live, and plays", async ({ openApp, server }) => {
  const [ana, ivy] = await createMembers(server);
  await putCircle(ana, [ivy]);
  const [anaPage, ivyPage] = await Promise.all([openApp(ana), openApp(ivy)]);
  await Promise.all([openCircle(anaPage), openCircle(ivyPage)]);
  await expect(getText(ivyPage, "No posts yet")).toBeVisible();

  await pickPostMedia(anaPage, "video/webm", await recordVideo(anaPage));
  await getField(anaPage, "Caption").fill("Forty seconds on pricing.");
  await tap(anaPage, "Share post");

  await expect(getText(ivyPage, "Forty seconds on pricing.")).toBeVisible();
  await tap(ivyPage, "Play video");
  const player = ivyPage.locator("video[controls]");
  await expect
    .poll(() => player.evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0.2);
});

test("a circle and a photo made offline survive a restart and are sent", async ({
  openApp,
  server,
}) => {
  const ana = await server.createMember();
  const page = await openApp(ana);
  await tap(page, "Circles", "tab");
  await getText(page, "No circles yet").waitFor();
  await setNetworkMode(page, "offline");
  await tap(page, "Create");
  await getField(page, "Name").fill("Hikers");
  await tap(page, "Create circle");
  await pickPostMedia(page, "image/jpeg", await createImage().toBuffer());
  await getField(page, "Caption").fill("From the summit");
  await tap(page, "Share post");
  await getText(page, "Sending").waitFor();

  await page.reload();
  await tap(page, "Cancel upload");
  await tap(page, "Keep uploading");
  await setNetworkMode(page, "online");

  await expect(getText(page, "Sending")).toBeHidden();
  const id = new URL(page.url()).pathname.split("/").at(-1)!;
  expect(await fetchPosts(ana, { id })).toMatchObject([{ caption: "From the summit" }]);
  await expect(getText(page, "From the summit")).toHaveCount(1);
});

test("a removed member's open feed closes at once", async ({ openApp, server }) => {
  const [ana, ivy] = await createMembers(server);
  await putPost(ana, await putCircle(ana, [ivy]), await createImage().toBuffer(), "Demo night");
  const [anaPage, ivyPage] = await Promise.all([openApp(ana), openApp(ivy)]);
  await Promise.all([openCircle(anaPage), openCircle(ivyPage)]);
  const imageUrl = await getControl(ivyPage, "View photo").locator("img").getAttribute("src");

  await tap(anaPage, "Members", "tab");
  await tap(anaPage, /^Ivy Chen/);
  await tap(anaPage, "Remove member");
  await tap(anaPage, "Remove");

  await expect(getText(ivyPage, "You're not in this circle")).toBeVisible();
  await expect(getText(anaPage, "Just you so far")).toBeVisible();
  expect((await fetch(imageUrl!)).status).toBe(404);
});

test("an invite link leads through sign-in to a request that the owner admits", async ({
  openApp,
  server,
}) => {
  const [ana, ivy] = await createMembers(server);
  const { inviteCode } = await putCircle(ana);
  const [anaPage, ivyPage] = await Promise.all([openApp(ana), openApp()]);

  await ivyPage.goto(buildWebLink(server.url, inviteCode!));
  await tap(ivyPage, "Use Kithline in this browser", "link");
  await signIn(ivyPage, server, ivy.email);
  await tap(ivyPage, "Ask to join");
  await tap(anaPage, /1 person asks to join/);
  await tap(anaPage, "Admit Ivy Chen");
  await tap(ivyPage, "Open circle");

  await expect(getText(ivyPage, "Private · 2 members")).toBeVisible();
});

test("an invited contact accepts from Home", async ({ openApp, server }) => {
  const [ana, ivy] = await createMembers(server);
  await putContact(ana, { linkedUserId: ivy.id });
  await putCircle(ana);
  const [anaPage, ivyPage] = await Promise.all([openApp(ana), openApp(ivy)]);

  await openCircle(anaPage);
  await tap(anaPage, "Invite");
  await tap(anaPage, "Invite from contacts");
  await tap(anaPage, /^Ivy Chen/, "checkbox");
  await tap(anaPage, "Send invitations");
  await tap(ivyPage, /Ana Reyes invited you/);
  await tap(ivyPage, "Accept");

  await expect(getText(ivyPage, "Private · 2 members")).toBeVisible();
});

test("a member joins from Discover and adds the owner, without her email", async ({
  openApp,
  server,
}) => {
  const [ana, ivy] = await createMembers(server);
  await putCircle(ana, [], { name: "Sailing Club", visibility: "public" });
  const page = await openApp(ivy);

  await tap(page, "Circles", "tab");
  await tap(page, "Discover");
  await getField(page, "Search circles").fill("sail");
  await page.waitForResponse(/q=sail/);
  await tap(page, "Join Sailing Club");
  await tap(page, /^Sailing Club.*Joined/);
  await tap(page, "Members", "tab");
  await tap(page, /^Ana Reyes/);
  await tap(page, "Add to contacts");

  await expect
    .poll(() => fetchContacts(ivy))
    .toMatchObject([{ linkedUserId: ana.id, email: null }]);
});

test("a contact filed into a new circle is found by its chip in Contacts and History", async ({
  openApp,
  server,
}) => {
  const ana = await server.createMember();
  for (const name of ["Ben Adler", "Luis Ortega"]) await putContact(ana, { name });
  const page = await openApp(ana);
  await tap(page, "Contacts", "tab");
  await tap(page, /^Ben Adler/);
  await tap(page, "More");
  await tap(page, "Add to circles");
  await tap(page, "New circle");
  await getField(page, "Name").fill("Investors");
  await tap(page, "Create circle");
  await tap(page, "Save");
  await tap(page, "Back");

  await tap(page, "Investors", "radio");
  await expect(getControl(page, /Luis Ortega/)).toBeHidden();
  await expect(getControl(page, /Ben Adler/)).toBeVisible();

  await tap(page, "History");
  await getControl(page, /Luis Ortega/).waitFor();
  await tap(page, "Investors", "checkbox");
  await expect(getControl(page, /Luis Ortega/)).toBeHidden();
  await expect(getControl(page, /Ben Adler/)).toBeVisible();
});

test("an owner who leaves picks the next owner", async ({ openApp, server }) => {
  const [ana, ivy] = await createMembers(server);
  const circle = await putCircle(ana, [ivy]);
  const page = await openApp(ana);
  await openCircle(page);

  await tap(page, "More");
  await tap(page, "Leave circle");
  await tap(page, /^Ivy Chen/);
  await tap(page, "Leave");

  await expect(getText(page, "No circles yet")).toBeVisible();
  expect(await fetchCircle(ivy, circle)).toMatchObject({ ownerId: ivy.id, memberCount: 1 });
});
