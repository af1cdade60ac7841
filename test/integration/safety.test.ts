import { accountRoutes } from "@kithline/domain/accounts/routes";
import { circleInvitationCollection } from "@kithline/domain/circles/invitation";
import { createId } from "@kithline/domain/ids";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { blockedMemberCollection } from "@kithline/domain/safety/blocked-member";
import { safetyRoutes } from "@kithline/domain/safety/routes";
import { describe, expect, test } from "vitest";
import { sendImage, sendText } from "../../dev/chat-messages";
import { putCircle, putPost } from "../../dev/circle-actions";
import {
  createPair,
  fetchConversations,
  fetchMessageTexts,
  saveBlock,
} from "../support/chat-actions";
import { inviteMember } from "../support/circle-state";
import { listContacts, listSuggestions, scanMember } from "../support/exchange-actions";
import { startScopedDevice } from "../support/scoped-device";
import { readWholeFeed, waitForJobs } from "../support/server-state";
import { startSharedServer } from "../support/shared-server";
import { createImage } from "../support/test-media";

const server = await startSharedServer();
const UNDELIVERABLE = {
  status: 403,
  code: "undeliverable",
  message: "This message can't be delivered.",
};

describe("a block", () => {
  test("stops messages both ways, with the answer that an unknown member gets", async () => {
    const { ana, ivy } = await createPair(server);
    await saveBlock(ana, ivy);

    await expect(sendText(ivy, ana, "Hello")).rejects.toMatchObject(UNDELIVERABLE);
    await expect(sendText(ana, ivy, "Hello")).rejects.toMatchObject(UNDELIVERABLE);
    await expect(sendText(ivy, { id: createId() }, "Hello")).rejects.toMatchObject(UNDELIVERABLE);
  });

  test("changes nothing in the blocked member's data", async () => {
    const { ana, ivy } = await createPair(server);
    await scanMember(ivy, ana);
    await sendText(ivy, ana, "Hello");
    await waitForJobs(server);
    const feedBefore = await readWholeFeed(ivy);
    await saveBlock(ana, ivy);

    expect(await readWholeFeed(ivy)).toEqual(feedBefore);
  });

  test("stops card updates in the conversation", async () => {
    const { ana, ivy } = await createPair(server);
    await sendText(ivy, ana, "Hello");
    await saveBlock(ana, ivy);
    await ana.api.call(profileRoutes.updateProfile, { company: "New Employer" });

    expect(await fetchConversations(ivy)).toMatchObject([
      { member: { name: "Ana Reyes", company: null } },
    ]);
  });

  test("ends both card grants, also after it is lifted", async () => {
    const { ana, ivy } = await createPair(server);
    await Promise.all([scanMember(ana, ivy), scanMember(ivy, ana)]);
    await saveBlock(ana, ivy);
    await ana.api.call(safetyRoutes.unblockMember, { memberId: ivy.id });
    for (const { api } of [ana, ivy])
      await api.call(profileRoutes.updateProfile, { title: "Chair", bio: "Private" });
    await waitForJobs(server);

    for (const member of [ana, ivy]) {
      expect(await listContacts(member)).toMatchObject([{ title: "Chair", bio: null }]);
    }
  });

  test("deletes a pending share-back", async () => {
    const { ana, ivy } = await createPair(server);
    await scanMember(ivy, ana, { shareBack: true });
    await saveBlock(ana, ivy);
    await ana.api.call(safetyRoutes.unblockMember, { memberId: ivy.id });

    expect(await listSuggestions(ana)).toEqual([]);
  });

  test("takes the member's invitation off my device", async () => {
    const { ana, ivy } = await createPair(server);
    await inviteMember(ivy, await putCircle(ivy), ana);
    const device = await startScopedDevice(server, ana);
    expect(device.listRecords(circleInvitationCollection)).toHaveLength(1);

    await saveBlock(ana, ivy);
    await device.waitUntilSynced();
    expect(device.listRecords(circleInvitationCollection)).toEqual([]);
  });

  test("that is mutual holds until both members lift theirs", async () => {
    const { ana, ivy } = await createPair(server);
    await Promise.all([saveBlock(ana, ivy), saveBlock(ivy, ana)]);
    await ivy.api.call(safetyRoutes.unblockMember, { memberId: ana.id });
    await expect(sendText(ivy, ana, "Too early")).rejects.toMatchObject(UNDELIVERABLE);

    await ana.api.call(safetyRoutes.unblockMember, { memberId: ivy.id });
    await sendText(ivy, ana, "Hello again");
    expect(await fetchMessageTexts(ana)).toEqual(["Hello again"]);
  });

  test("leaves my list when the blocked member deletes their account", async () => {
    const { ana, ivy } = await createPair(server);
    await saveBlock(ana, ivy);
    const device = await startScopedDevice(server, ana);
    expect(device.listRecords(blockedMemberCollection)).toMatchObject([{ name: "Ivy Chen" }]);

    await ivy.api.call(accountRoutes.deleteAccount, {});
    await device.waitUntilSynced();
    expect(device.listRecords(blockedMemberCollection)).toEqual([]);
  });
});

describe("a report", () => {
  async function listSupportEmails(reporterId: string) {
    await waitForJobs(server);
    const emails = server.inbox.listMessages(server.environment.SUPPORT_EMAIL);
    return emails.filter(({ text }) => text.includes(reporterId));
  }

  function buildReport(targetType: "member" | "message" | "post", targetId: string) {
    return { id: createId(), targetType, targetId, reason: "spam", details: "Third time" } as const;
  }

  test("of a message is mailed to support once, with its text", async () => {
    const { ana, ivy } = await createPair(server);
    const report = buildReport("message", (await sendText(ivy, ana, "Buy my leads")).id);
    await ana.api.call(safetyRoutes.createReport, report);
    await ana.api.call(safetyRoutes.createReport, report);

    expect(await listSupportEmails(ana.id)).toMatchObject([
      {
        subject: "Reported message: Spam or scam",
        text: expect.stringMatching(/> Buy my leads.*> Third time/s),
      },
    ]);
  });

  test("of a photo links to the file", async () => {
    const { ana, ivy } = await createPair(server);
    const message = await sendImage(ivy, ana, await createImage().toBuffer());
    await ana.api.call(safetyRoutes.createReport, buildReport("message", message.id));

    const [email] = await listSupportEmails(ana.id);
    expect((await fetch(/^File: (.+)$/m.exec(email!.text)![1]!)).status).toBe(200);
  });

  test("of a post is taken from a member of its circle only", async () => {
    const { ana, ivy } = await createPair(server);
    const outsider = await server.createMember();
    const post = await putPost(
      ivy,
      await putCircle(ivy, [ana]),
      await createImage().toBuffer(),
      "Cheap leads",
    );
    const report = buildReport("post", post.id);
    await ana.api.call(safetyRoutes.createReport, report);

    expect(await listSupportEmails(ana.id)).toMatchObject([
      { text: expect.stringContaining("> Cheap leads") },
    ]);
    await expect(outsider.api.call(safetyRoutes.createReport, report)).rejects.toMatchObject({
      status: 404,
    });
  });

  test("of a member works although that member has blocked the reporter", async () => {
    const { ana, ivy } = await createPair(server);
    await saveBlock(ivy, ana);
    await ana.api.call(safetyRoutes.createReport, buildReport("member", ivy.id));

    expect(await listSupportEmails(ana.id)).toMatchObject([
      { text: expect.stringContaining("> Ivy Chen") },
    ]);
  });
});
