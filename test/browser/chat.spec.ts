import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createId } from "@kithline/domain/ids";
import { safetyRoutes } from "@kithline/domain/safety/routes";
import { sendText } from "../../dev/chat-messages";
import { putCircle } from "../../dev/circle-actions";
import { getControl, getField, getText, goBack, tap } from "../support/app-actions";
import { expect, test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import {
  createPair,
  fetchConversations,
  fetchMessageTexts,
  saveBlock,
} from "../support/chat-actions";
import {
  addToBroadcast,
  longPressMessage,
  openBroadcast,
  openChat,
  pickPhoto,
  sendTypedMessage,
} from "../support/chat-page-actions";
import { scanMember } from "../support/exchange-actions";
import { createImage } from "../support/test-media";

test("acceptance 10: Broadcast", async ({ openApp, server }) => {
  const [ana, ...members] = await Promise.all(
    ["Ana Reyes", "Ivy Chen", "Omar Haddad", "Priya Nair"].map((name) =>
      server.createMember({ name }),
    ),
  );
  await putCircle(ana!, members);
  const page = await openApp(ana);
  await openBroadcast(page);
  await addToBroadcast(page, "Circles", ["Founders"]);
  await getField(page, "Message").fill("Dinner is on the 21st.");
  await tap(page, "Review");
  await tap(page, "Send to 3 people");

  await expect(getText(page, "3 sent · 0 failed")).toBeVisible();
  await tap(page, "Done");
  await expect(getControl(page, /Dinner is on the 21st/)).toHaveCount(3);
  for (const member of members) {
    expect(await fetchConversations(member)).toMatchObject([
      { member: { id: ana!.id }, recentMessages: [{ text: "Dinner is on the 21st." }] },
    ]);
  }
});

test("a broadcast written offline goes out later, and lists who it did not reach", async ({
  openApp,
  server,
}) => {
  const { ana, ivy } = await createPair(server);
  const omar = await server.createMember({ name: "Omar Haddad" });
  for (const member of [ivy, omar]) await scanMember(ana, member);
  await ana.api.call(contactRoutes.createContact, {
    id: createId(),
    name: "Ben Adler",
    email: "ben@example.com",
  });
  await saveBlock(omar, ana);
  const page = await openApp(ana);
  await openBroadcast(page);
  await setNetworkMode(page, "offline");
  await addToBroadcast(page, "Contacts", ["Ben Adler", "Ivy Chen", "Omar Haddad"]);
  await getField(page, "Message").pressSequentially("Hi ");
  await tap(page, "Their first name");
  await tap(page, "Review");
  await expect(getText(page, "Hi Ivy")).toBeVisible();
  await expect(getText(page, "No account · ben@example.com")).toBeVisible();
  await tap(page, "Send to 2 people");
  await expect(getText(page, "Waiting for a signal")).toBeVisible();

  await setNetworkMode(page, "online");
  await expect(getText(page, "1 sent · 1 failed")).toBeVisible();
  await expect(getText(page, "This message can't be delivered.")).toBeVisible();

  await omar.api.call(safetyRoutes.unblockMember, { memberId: ana.id });
  await tap(page, "Retry");
  await expect(getText(page, "2 sent · 0 failed")).toBeVisible();
  expect(await fetchMessageTexts(omar)).toEqual(["Hi Omar"]);
});

test("two people chat, with unread counts, a photo and read state", async ({ openApp, server }) => {
  const { ana, ivy } = await createPair(server);
  await scanMember(ana, ivy);
  const [anaPage, ivyPage] = [await openApp(ana), await openApp(ivy)];
  await tap(anaPage, "Contacts", "tab");
  await tap(anaPage, /^Ivy Chen/);
  await tap(anaPage, "Message");
  await sendTypedMessage(anaPage, "The deck: https://example.com/deck.");
  await expect(getText(anaPage, /· Sent$/)).toBeVisible();

  await expect(getText(ivyPage, "You have a new message")).toBeVisible();
  await tap(ivyPage, "Chats, 1 new", "tab");
  await tap(ivyPage, /^Ana Reyes, 1 unread/);
  await expect(getControl(ivyPage, "https://example.com/deck", "link")).toBeVisible();
  await expect(getText(anaPage, /· Read$/)).toBeVisible();

  await pickPhoto(anaPage, await createImage().toBuffer());
  await tap(anaPage, "Send photo");
  await expect(getControl(ivyPage, "View photo").locator("img")).toHaveJSProperty(
    "naturalWidth",
    64,
  );
  await sendTypedMessage(ivyPage, "Thank you!");
  await expect(getText(anaPage, "Thank you!")).toBeInViewport();
  await tap(ivyPage, "Back");
  await expect(getControl(ivyPage, "Chats", "tab")).toBeVisible();
});

test("an offline message and a draft survive a restart, and the message sends on reconnect", async ({
  openApp,
  server,
}) => {
  const { ana, ivy } = await createPair(server);
  await sendText(ivy, ana, "Coffee soon?");
  const page = await openApp(ana);
  await openChat(page, "Ivy Chen");
  await setNetworkMode(page, "offline");
  await sendTypedMessage(page, "Does Tuesday work?");
  await getField(page, "Message").fill("Or else");
  await expect(getText(page, "Offline. Messages send when you reconnect.")).toBeVisible();
  await goBack(page);
  await tap(page, /^Ivy Chen, Draft, Or else/);

  await page.reload();
  await expect(getText(page, "Coffee soon?")).toBeVisible();
  await expect(getText(page, "Sending")).toBeVisible();
  await expect(getField(page, "Message")).toHaveValue("Or else");

  await setNetworkMode(page, "online");
  await expect(getText(page, /· Sent$/)).toBeVisible();
  expect(await fetchMessageTexts(ivy)).toEqual(["Coffee soon?", "Does Tuesday work?"]);
});

test("older messages load on scroll", async ({ openApp, server }) => {
  const { ana, ivy } = await createPair(server);
  for (let number = 1; number <= 90; number += 1) await sendText(ivy, ana, `Message ${number}`);
  const page = await openApp(ana);
  await openChat(page, "Ivy Chen");
  await expect(getText(page, "Message 90")).toBeInViewport();

  await getText(page, "Message 90").hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1_000);
    await expect(getText(page, "Message 1")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
});

test("a member reports a message, blocks its sender and later unblocks them", async ({
  openApp,
  server,
}) => {
  const { ana, ivy } = await createPair(server);
  const message = await sendText(ivy, ana, "Buy my leads");
  const page = await openApp(ana);
  await openChat(page, "Ivy Chen");
  await longPressMessage(page, "Buy my leads");
  await tap(page, "Report message");
  await tap(page, "Spam or scam", "radio");
  await tap(page, "Send report");
  await expect
    .poll(() => server.inbox.listMessages(server.environment.SUPPORT_EMAIL).at(-1)?.text)
    .toContain(message.id);

  await tap(page, "More");
  await tap(page, "Block");
  await getText(page, "Block Ivy Chen?").waitFor();
  await tap(page, "Block");
  await expect(getText(page, "You blocked Ivy.")).toBeVisible();

  await tap(page, "Back");
  await tap(page, "Profile and settings");
  await tap(page, /^Blocked members/);
  await tap(page, "Unblock Ivy Chen");
  await expect(getText(page, "Nobody is blocked")).toBeVisible();
  await expect(() => sendText(ivy, ana, "Sorry")).toPass();
});
