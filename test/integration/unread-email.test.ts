import { chatRoutes } from "@kithline/domain/chat/routes";
import { sendUnreadEmails } from "@kithline/server/features/chat/unread-email";
import { DateTime } from "luxon";
import { expect, test } from "vitest";
import { sendText } from "../../dev/chat-messages";
import { putCircle } from "../../dev/circle-actions";
import { createPair, saveBlock } from "../support/chat-actions";
import { inviteMember } from "../support/circle-state";
import { readWholeFeed } from "../support/server-state";
import { startSharedServer } from "../support/shared-server";

const server = await startSharedServer();

function runJobAfterHours(hours: number, context = server.context) {
  return sendUnreadEmails(context, DateTime.utc().plus({ hours }));
}

async function createUnreadMessage() {
  const pair = await createPair(server);
  await sendText(pair.ana, pair.ivy, "Confidential terms");
  return { ...pair, listEmails: () => server.inbox.listMessages(pair.ivy.email) };
}

type Fixture = Awaited<ReturnType<typeof createUnreadMessage>>;

test("unread messages bring one email, without their text", async () => {
  const { ivy, listEmails } = await createUnreadMessage();
  await sendText(await server.createMember(), ivy, "Confidential offer");
  await Promise.all([runJobAfterHours(2), runJobAfterHours(2)]);

  expect(listEmails()).toMatchObject([
    { subject: "2 unread messages on Kithline", text: expect.not.stringContaining("Confidential") },
  ]);
});

test.each([
  ["it is under an hour old", 0.5, async () => {}],
  [
    "it was read",
    2,
    ({ ivy, conversationId }: Fixture) => ivy.api.call(chatRoutes.markRead, { conversationId }),
  ],
  ["its sender is blocked", 2, ({ ana, ivy }: Fixture) => saveBlock(ivy, ana)],
  [
    "the switch is off",
    2,
    ({ ivy }: Fixture) => ivy.api.call(chatRoutes.setUnreadEmail, { isEnabled: false }),
  ],
])("a message brings no email when %s", async (_name, hours, prepareCase) => {
  const fixture = await createUnreadMessage();
  await prepareCase(fixture);
  await runJobAfterHours(hours);

  expect(fixture.listEmails()).toEqual([]);
});

test("an unanswered invitation shares the email", async () => {
  const { ana, ivy, listEmails } = await createUnreadMessage();
  await inviteMember(ana, await putCircle(ana), ivy);
  await runJobAfterHours(2);

  expect(listEmails()).toMatchObject([
    { subject: "1 unread message and 1 invitation on Kithline" },
  ]);
});

test("a message that stays unread is emailed once", async () => {
  const { listEmails } = await createUnreadMessage();
  await runJobAfterHours(2);
  await runJobAfterHours(50);

  expect(listEmails()).toHaveLength(1);
});

test("a later message waits until a day after the last email", async () => {
  const { ana, ivy, listEmails } = await createUnreadMessage();
  await runJobAfterHours(2);
  const { id } = await sendText(ana, ivy, "Later");
  await server.context.pool.query(
    "UPDATE messages SET created_at = now() + interval '3 hours' WHERE id = $1",
    [id],
  );

  await runJobAfterHours(25);
  expect(listEmails()).toHaveLength(1);
  await runJobAfterHours(27);
  expect(listEmails()).toHaveLength(2);
});

test("an email that the mail server did not take goes out in the next run", async () => {
  const { listEmails } = await createUnreadMessage();
  const mailer = { sendMail: () => Promise.reject(new Error("SMTP connection timed out")) };
  const logger = server.context.logger.child({}, { level: "silent" });
  await runJobAfterHours(2, { ...server.context, mailer, logger });
  await runJobAfterHours(3);

  expect(listEmails()).toHaveLength(1);
});

test("the email's link turns the switch off only when its form is sent", async () => {
  const { ivy, listEmails } = await createUnreadMessage();
  await runJobAfterHours(2);
  const [url] = /\S+\/unsubscribe\S+/.exec(listEmails()[0]!.text)!;
  const fetchSettings = async () =>
    (await readWholeFeed(ivy)).find(({ collection }) => collection === "unreadEmailSettings")
      ?.records;

  expect(await (await fetch(url)).text()).toContain("Turn off emails");
  expect(await fetchSettings()).toBeUndefined();
  await fetch(url, { method: "POST", body: new URLSearchParams() });
  expect(await fetchSettings()).toMatchObject([{ isEnabled: false }]);
});
