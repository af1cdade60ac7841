import { accountRoutes } from "@kithline/domain/accounts/routes";
import { markRead } from "@kithline/domain/chat/commands";
import { conversationCollection } from "@kithline/domain/chat/conversation";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { goalCollection } from "@kithline/domain/goals/goal";
import { goalRoutes } from "@kithline/domain/goals/routes";
import { createId } from "@kithline/domain/ids";
import { buildCard } from "@kithline/domain/profile/card";
import { safetyRoutes } from "@kithline/domain/safety/routes";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { describe, expect, test } from "vitest";
import { buildDeliveryReport, sendBroadcast } from "features/broadcast/deliveries";
import {
  selectChatSummaries,
  selectOutgoingMessages,
  selectUnreadCount,
} from "store/chat/selectors";
import { buildSendCall } from "store/chat/send-call";
import { retryOutboxEntries, submitCommands } from "store/sync/thunks";
import type { ApiMember } from "../../dev/api-member";
import { sendText } from "../../dev/chat-messages";
import {
  createPair,
  fetchConversations,
  fetchMessageTexts,
  saveBlock,
} from "../support/chat-actions";
import { scanMember } from "../support/exchange-actions";
import { startScopedDevice } from "../support/scoped-device";
import { startSharedServer } from "../support/shared-server";
import { createImage } from "../support/test-media";

const server = await startSharedServer();

function getCard({ user }: ApiMember) {
  return buildCard(user, "public");
}

function buildImageMedia(content: Buffer) {
  return {
    mediaType: "image",
    uri: `data:image/jpeg;base64,${content.toString("base64")}`,
  } as const;
}

/** Ana's device, with Ivy as a contact whom she met in 2025. */
async function startAnaDevice() {
  const { ana, ivy, conversationId } = await createPair(server);
  await scanMember(ana, ivy, { at: "2025-01-01T10:00:00.000Z" });
  const device = await startScopedDevice(server, ana);
  const sendToIvy = (draft: Parameters<typeof buildSendCall>[2]) =>
    device.store.dispatch(submitCommands([buildSendCall(ana.id, getCard(ivy), draft)]));
  const listChatEntries = () =>
    device.listRecords(timelineCollection).filter(({ kind }) => kind !== "scan");
  return { ana, ivy, conversationId, device, sendToIvy, listChatEntries };
}

describe("delivery", () => {
  test("messages written offline survive a restart and arrive in order", async () => {
    const { ivy, device, sendToIvy } = await startAnaDevice();
    device.setNetworkMode("offline");
    await sendToIvy({ text: "First" });
    await sendToIvy({ media: buildImageMedia(await createImage().toBuffer()) });
    await sendToIvy({ text: "Third" });
    await device.restart();
    device.setNetworkMode("online");
    await device.waitUntilSynced();

    expect(await fetchConversations(ivy)).toMatchObject([
      { recentMessages: [{ text: "First" }, { kind: "image" }, { text: "Third" }] },
    ]);
  });

  test("a lost ack and a resend store one message", async () => {
    const { ivy, device, sendToIvy } = await startAnaDevice();
    device.setNetworkMode("dropping-responses");
    await sendToIvy({ text: "Only once" });
    await expect.poll(() => fetchMessageTexts(ivy)).toEqual(["Only once"]);
    expect(device.listOutboxEntries()).toHaveLength(1);

    device.setNetworkMode("online");
    await device.waitUntilSynced();

    expect(await fetchMessageTexts(ivy)).toEqual(["Only once"]);
    expect(selectOutgoingMessages(device.store.getState())).toEqual([]);
  });

  test("a refused photo holds back no later message", async () => {
    const { ivy, device, sendToIvy } = await startAnaDevice();
    await sendToIvy({ media: buildImageMedia(Buffer.from("<html></html>")) });
    await sendToIvy({ text: "Did that arrive?" });
    await device.waitUntilSynced();

    expect(await fetchMessageTexts(ivy)).toEqual(["Did that arrive?"]);
    expect(selectOutgoingMessages(device.store.getState())).toMatchObject([
      { kind: "image", refusalMessage: expect.any(String) },
    ]);
  });

  test("a reconnect fetches what was missed", async () => {
    const { ana, ivy, device } = await startAnaDevice();
    device.setNetworkMode("offline");
    const messages = [await sendText(ivy, ana, "One"), await sendText(ivy, ana, "Two")];
    device.setNetworkMode("online");

    await expect
      .poll(() => device.listRecords(conversationCollection))
      .toMatchObject([{ unreadCount: 2, recentMessages: messages }]);
  });

  test("reading offline clears the unread count at once", async () => {
    const { ana, ivy, conversationId, device } = await startAnaDevice();
    await sendText(ivy, ana, "Hello");
    await device.waitUntilSynced();
    device.setNetworkMode("offline");
    expect(selectUnreadCount(device.store.getState())).toBe(1);

    await device.submit(markRead, { conversationId, sequence: 1 });
    expect(selectUnreadCount(device.store.getState())).toBe(0);
  });

  test("a conversation goes with the other member's account", async () => {
    const { ivy, device, sendToIvy } = await startAnaDevice();
    await sendToIvy({ text: "Hello" });
    await device.waitUntilSynced();
    await ivy.api.call(accountRoutes.deleteAccount, {});
    await device.waitUntilSynced();

    expect(selectChatSummaries(device.store.getState())).toEqual([]);
  });
});

describe("the timeline", () => {
  test("messages that I only received are one entry and no interaction", async () => {
    const { ana, ivy, device, listChatEntries } = await startAnaDevice();
    await sendText(ivy, ana, "One");
    await sendText(ivy, ana, "Two");
    await device.waitUntilSynced();

    expect(listChatEntries()).toMatchObject([{ kind: "message_received" }]);
    expect(device.listRecords(contactCollection)).toMatchObject([
      { lastInteractionAt: "2025-01-01T10:00:00.000Z" },
    ]);
  });

  test("my reply makes the day's one entry an interaction", async () => {
    const { ana, ivy, device, listChatEntries } = await startAnaDevice();
    await sendText(ivy, ana, "Question");
    const { createdAt } = await sendText(ana, ivy, "Answer");
    await sendText(ivy, ana, "Thanks");
    await device.waitUntilSynced();

    expect(listChatEntries()).toMatchObject([{ kind: "message", at: createdAt }]);
    expect(device.listRecords(contactCollection)).toMatchObject([{ lastSpokeAt: createdAt }]);
  });

  test("a goal is met by my message and not by theirs", async () => {
    const { ana, ivy, device } = await startAnaDevice();
    const targetId = device.listRecords(contactCollection)[0]!.id;
    await ana.api.call(goalRoutes.createGoal, {
      id: createId(),
      targetType: "contact",
      targetId,
      everyDays: 7,
    });
    const { createdAt } = await sendText(ana, ivy, "Hello");
    await sendText(ivy, ana, "Hi");
    await device.waitUntilSynced();

    expect(device.listRecords(goalCollection)).toMatchObject([{ lastMetAt: createdAt }]);
  });

  test("a message written offline has the entry that the server later stores", async () => {
    const { device, sendToIvy, listChatEntries } = await startAnaDevice();
    device.setNetworkMode("offline");
    await sendToIvy({ text: "Hello" });
    const [offlineEntry] = listChatEntries();
    expect(device.listRecords(contactCollection)).toMatchObject([
      { lastSpokeAt: offlineEntry!.at },
    ]);

    device.setNetworkMode("online");
    await device.waitUntilSynced();
    expect(listChatEntries()).toMatchObject([{ id: offlineEntry!.id }]);
  });
});

describe("a broadcast", () => {
  test("reports who failed and why, and a retry reaches only them", async () => {
    const { ana, ivy, device } = await startAnaDevice();
    const omar = await server.createMember({ name: "Omar Haddad" });
    await saveBlock(omar, ana);
    const deliveries = await device.store.dispatch(
      sendBroadcast(ana.id, [ivy, omar].map(getCard), "Hi {first name}"),
    );
    await device.waitUntilSynced();
    const report = buildDeliveryReport(deliveries, device.listOutboxEntries());
    expect(report).toMatchObject({
      sent: [{ id: ivy.id }],
      failed: [{ recipient: { id: omar.id }, reason: "This message can't be delivered." }],
    });

    await omar.api.call(safetyRoutes.unblockMember, { memberId: ana.id });
    await device.store.dispatch(retryOutboxEntries(report.failed.map(({ entryId }) => entryId)));
    await device.waitUntilSynced();
    expect(await Promise.all([ivy, omar].map(fetchMessageTexts))).toEqual([
      ["Hi Ivy"],
      ["Hi Omar"],
    ]);
  });

  test.each([
    [200, 200],
    [201, 0],
  ])("to %i people queues %i messages", async (recipientCount, expectedEntryCount) => {
    const { ana, device } = await startAnaDevice();
    device.setNetworkMode("offline");
    const recipients = Array.from({ length: recipientCount }, () => ({
      id: createId(),
      name: "Guest",
    }));
    await Promise.allSettled([device.store.dispatch(sendBroadcast(ana.id, recipients, "Hello"))]);

    expect(device.listOutboxEntries()).toHaveLength(expectedEntryCount);
  });
});
