import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createId } from "@kithline/domain/ids";
import { buildUnsubscribeUrl } from "@kithline/server/features/chat/unsubscribe-page";
import { sendText } from "../../dev/chat-messages";
import { putCircle } from "../../dev/circle-actions";
import { drawChart, seedConversations } from "../../dev/seed/chat";
import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import { getControl, getField, getText, tap } from "../support/app-actions";
import { test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { saveBlock } from "../support/chat-actions";
import {
  addToBroadcast,
  longPressMessage,
  openBroadcast,
  openChat,
  pickPhoto,
  sendTypedMessage,
} from "../support/chat-page-actions";
import { scanMember } from "../support/exchange-actions";
import type { TestServer } from "../support/test-server";
import { captureScreen } from "./capture-screen";

const LONG_NAME = "Maximiliane Annegret von Hohenlohe-Langenburg und Schillingsfürst";

async function createMembers(server: TestServer) {
  return {
    ana: await server.createMember(TEST_ACCOUNTS.ana),
    ivy: await server.createMember(TEST_ACCOUNTS.ivy),
    omar: await server.createMember(TEST_ACCOUNTS.omar),
    tomas: await server.createMember(TEST_ACCOUNTS.tomas),
  };
}

test("chats", async ({ openApp, server }) => {
  test.slow();
  const members = await createMembers(server);
  const { ana, ivy } = members;
  await scanMember(ana, ivy);
  const page = await openApp(ana);
  await tap(page, "Chats", "tab");
  await captureScreen(page, "chats-empty");
  await tap(page, "New message");
  await tap(page, /^Ivy Chen/);
  await captureScreen(page, "conversation-empty");
  await tap(page, "Back");

  await sendText(
    await server.createMember({ name: LONG_NAME }),
    ana,
    "A long first line ".repeat(9),
  );
  await sendText(ana, await server.createMember({ name: "ليلى حداد" }), "سعدت بلقائك");
  await seedConversations(members);
  await getControl(page, /^Omar Haddad, 2 unread/).waitFor();
  await captureScreen(page, "chats");

  await tap(page, /^Ivy Chen/);
  await captureScreen(page, "conversation");
  await pickPhoto(page, await drawChart());
  await getControl(page, "Send photo").waitFor();
  await captureScreen(page, "conversation-photo");
  await setNetworkMode(page, "offline");
  await tap(page, "Send photo");
  await sendTypedMessage(page, "Does Tuesday work for coffee?");
  await getField(page, "Message").fill("I can also do Thursday morning, near your office");
  await captureScreen(page, "conversation-offline");
});

test("chat safety", async ({ openApp, server }) => {
  test.slow();
  const { ana, omar } = await createMembers(server);
  await sendText(omar, ana, "Are you free on Tuesday?");
  await saveBlock(omar, ana);
  const page = await openApp(ana);
  await openChat(page, "Omar Haddad");
  await sendTypedMessage(page, "Tuesday works for me.");
  await getControl(page, "Retry").waitFor();
  await captureScreen(page, "conversation-failed");
  await longPressMessage(page, "Are you free on Tuesday?");
  await captureScreen(page, "message-menu");
  await tap(page, "Report message");
  await tap(page, "Spam or scam", "radio");
  await captureScreen(page, "report");

  await saveBlock(ana, omar);
  await page.reload();
  await getText(page, "You blocked Omar.").waitFor();
  await captureScreen(page, "conversation-blocked");
  await tap(page, "Back");
  await tap(page, "Profile and settings");
  await getControl(page, /^Blocked members/).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-messages");
  await tap(page, /^Blocked members/);
  await captureScreen(page, "blocked-members");
  await page.goto(buildUnsubscribeUrl(server.context.config, ana.id));
  await captureScreen(page, "unsubscribe");
});

test("a chat with a member who is not on the device", async ({ openApp, server }) => {
  const { ana, tomas } = await createMembers(server);
  const page = await openApp(ana);
  await page.goto(`/app/chats/${createId()}`);
  await getText(page, "This chat isn't available").waitFor();
  await captureScreen(page, "conversation-unavailable");

  await setNetworkMode(page, "unresponsive");
  await page.goto(`/app/chats/${tomas.id}`);
  await getControl(page, "Loading", "progressbar").waitFor();
  await captureScreen(page, "conversation-loading");
  await setNetworkMode(page, "online");
  await tap(page, "More");
  await captureScreen(page, "conversation-menu");
  await tap(page, "Add to contacts");
  await getText(page, "Tomas Lindqvist is in your contacts.").waitFor();
});

test("broadcast", async ({ openApp, server }) => {
  test.slow();
  const { ana, ivy, omar, tomas } = await createMembers(server);
  await putCircle(ana, [ivy, tomas]);
  await scanMember(ana, omar);
  await saveBlock(omar, ana);
  await ana.api.call(contactRoutes.createContact, {
    id: createId(),
    name: "Ben Adler",
    email: "ben@example.com",
  });
  const page = await openApp(ana);
  await openBroadcast(page);
  await tap(page, "Review");
  await captureScreen(page, "broadcast-empty");
  await tap(page, "Circles");
  await tap(page, /^Founders/, "checkbox");
  await captureScreen(page, "broadcast-circles");
  await tap(page, "Done");
  await addToBroadcast(page, "Contacts", ["Ben Adler", "Omar Haddad"]);
  await getField(page, "Message").fill(
    "Hi {first name}, our next dinner is on the 21st. Will you come?",
  );
  await captureScreen(page, "broadcast");
  await tap(page, "Review");
  await captureScreen(page, "broadcast-review");

  await setNetworkMode(page, "offline");
  await tap(page, "Send to 3 people");
  await captureScreen(page, "broadcast-offline");
  await setNetworkMode(page, "online");
  await getText(page, "2 sent · 1 failed").waitFor();
  await captureScreen(page, "broadcast-result");
});
