import { circleRoutes } from "@kithline/domain/circles/routes";
import { buildWebLink } from "@kithline/domain/codes/codes";
import type { Page } from "@playwright/test";
import { askToJoin, putCircle, putPost } from "../../dev/circle-actions";
import { drawLandscape } from "../../dev/seed/landscapes";
import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import { getField, getText, tap } from "../support/app-actions";
import { test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { openCircle, pickPostMedia, recordVideo } from "../support/circle-browser-actions";
import { fileNewContact, inviteMember } from "../support/circle-state";
import { putContact } from "../support/contact-records";
import type { TestServer } from "../support/test-server";
import { captureScreen } from "./capture-screen";

async function createCircles(server: TestServer) {
  const [ana, tomas, ivy, omar, priya, lena] = await Promise.all(
    Object.values(TEST_ACCOUNTS).map(server.createMember),
  );
  const founders = await putCircle(ana, [ivy, omar, tomas], {
    description: "Early-stage founders who meet monthly",
  });
  await askToJoin(priya, founders);
  await inviteMember(ana, founders, lena);
  await fileNewContact(ana, founders, {
    name: "Ben Adler",
    title: "Partner",
    company: "Tidewater",
  });
  const leaders = await putCircle(tomas, [ana], {
    name: "Product Leaders of Northern Europe and the Baltic Countries",
    description: "Roadmaps, pricing and hiring",
    visibility: "public",
  });
  await fileNewContact(ana, leaders, { name: "ليلى حداد", company: "Quarry Labs" });
  await putCircle(priya, [], { name: "Data Council", visibility: "public" });
  const partners = await putCircle(ivy, [], {
    name: "Design Partners",
    description: "The first teams to try Loomwork",
  });
  await inviteMember(ivy, partners, ana);
  return { ana, ivy, omar, founders, leaders };
}

async function captureWhenShown(page: Page, text: string | RegExp, name: string) {
  await getText(page, text).first().waitFor();
  await captureScreen(page, name);
}

test("the Circles tab, Discover and invitations", async ({ openApp, server }) => {
  const { ana, founders } = await createCircles(server);
  const page = await openApp(ana);
  await tap(page, "Circles", "tab");
  await captureWhenShown(page, "Your circles", "circles");
  await tap(page, "Discover");
  await captureWhenShown(page, "Data Council", "circles-discover");
  await getField(page, "Search circles").fill("xyz");
  await captureWhenShown(page, "No circles found", "circles-discover-empty");
  await tap(page, "Back");
  await tap(page, /Ivy Chen invited you/);
  await captureWhenShown(page, "Accept", "circle-invitation");
  await page.goto(buildWebLink(server.url, founders.inviteCode!));
  await captureScreen(page, "circle-web-invite");
});

test("a circle's feed", async ({ openApp, server }) => {
  const { ana, ivy, omar, founders } = await createCircles(server);
  const page = await openApp(ana);
  await putPost(omar, founders, await recordVideo(page), "Forty seconds on pricing.");
  await putPost(
    ivy,
    founders,
    await drawLandscape("sunset"),
    "Demo night. Thanks to everyone who came.",
  );
  await openCircle(page);
  await captureWhenShown(page, /^Demo night/, "circle-feed");
  await tap(page, "View photo");
  await captureScreen(page, "media-viewer-photo");
  await tap(page, "Close viewer");
  await tap(page, "Play video");
  await captureScreen(page, "media-viewer-video");
  await tap(page, "Close viewer");
  await tap(page, "Options for the post by Ivy Chen");
  await captureWhenShown(page, "Report post", "circle-post-menu");
  await setNetworkMode(page, "offline");
  await page.reload();
  await captureWhenShown(page, "Offline. Showing a saved copy.", "circle-feed-saved");
});

test("a circle without a connection", async ({ openApp, server }) => {
  const page = await openApp((await createCircles(server)).ana);
  await getText(page, "Design Partners").waitFor();
  await setNetworkMode(page, "unresponsive");
  await openCircle(page);
  await captureScreen(page, "circle-feed-loading");
  await setNetworkMode(page, "offline");
  await pickPostMedia(page, "image/jpeg", await drawLandscape("morning"));
  await getField(page, "Caption").fill("The venue for our spring offsite.");
  await captureScreen(page, "circle-new-post");
  await tap(page, "Share post");
  await captureWhenShown(page, "Waiting for a connection", "circle-feed-offline");
  await tap(page, "Cancel upload");
  await captureScreen(page, "circle-cancel-upload");
  await tap(page, "Keep uploading");
  await setNetworkMode(page, "failing");
  await tap(page, "Members", "tab");
  await captureWhenShown(page, "That didn't load", "circle-members-failed");
});

test("a circle's people", async ({ openApp, server }) => {
  const page = await openApp((await createCircles(server)).ana);
  await openCircle(page);
  await tap(page, "Invite");
  await captureWhenShown(page, "Share link", "circle-invite");
  await tap(page, "Back");
  await tap(page, "Filed", "tab");
  await captureWhenShown(page, "Ben Adler", "circle-filed");
  await tap(page, "Members", "tab");
  await captureWhenShown(page, "Asking to join", "circle-members");
  await tap(page, /^Ivy Chen/);
  await captureWhenShown(page, "Remove member", "circle-member-menu");
});

test("leaving a circle", async ({ openApp, server }) => {
  const { ana, leaders } = await createCircles(server);
  await ana.api.call(circleRoutes.leaveCircle, { id: leaders.id });
  const page = await openApp(ana);
  await openCircle(page, leaders.name);
  await captureWhenShown(page, "Filed contacts", "circle-detached");
  await tap(page, "Back");
  await openCircle(page);
  await tap(page, "More");
  await captureWhenShown(page, "Leave circle", "circle-menu");
  await tap(page, "Leave circle");
  await captureWhenShown(page, "Omar Haddad", "circle-next-owner");
});

test("circles on contacts and in History", async ({ openApp, server }) => {
  const page = await openApp((await createCircles(server)).ana);
  await tap(page, "Contacts", "tab");
  await tap(page, "Founders", "radio");
  await captureScreen(page, "circle-chips-contacts");
  await tap(page, "History");
  await tap(page, "Founders", "checkbox");
  await captureScreen(page, "circle-chips-history");
  await tap(page, "Back");
  await tap(page, /^Ben Adler/);
  await tap(page, "Details", "tab");
  await captureWhenShown(page, "Filed by you", "circle-contact-details");
  await tap(page, "Choose circles");
  await captureWhenShown(page, "New circle", "circle-filing");
});

test("the first circle", async ({ openApp, server }) => {
  const ana = await server.createMember(TEST_ACCOUNTS.ana);
  await putContact(ana);
  const page = await openApp(ana);
  await tap(page, "Circles", "tab");
  await captureWhenShown(page, "No circles yet", "circles-empty");
  await tap(page, "Create");
  await getField(page, "Name").fill("Investors");
  await captureScreen(page, "circle-form");
  await tap(page, "Create circle");
  await captureWhenShown(page, "No posts yet", "circle-feed-empty");
  await tap(page, "Back");
  await tap(page, "Contacts", "tab");
  await tap(page, "Investors", "radio");
  await captureWhenShown(page, "No contacts in this circle", "circle-chips-empty");
});
