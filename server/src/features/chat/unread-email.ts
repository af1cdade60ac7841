import { joinNonEmpty } from "@kithline/domain/text";
import { and, eq, gt, isNotNull, isNull, lte, or, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import { DateTime } from "luxon";
import type { Config } from "../../config";
import type { ServerContext } from "../../context";
import { hasWebApp, WEB_APP_PATH } from "../../http/web-app";
import type { Job } from "../../jobs/jobs";
import { isRecipientRejection, type MailMessage } from "../../mail/mailer";
import { circleMembersTable } from "../circles/tables";
import { buildNotBlockedCondition } from "../profile/cards";
import { usersTable } from "../profile/tables";
import { isUnreadByParticipant } from "./conversation-repository";
import {
  messagesTable,
  participantsTable,
  unreadEmailSettingsTable,
  unreadEmailsTable,
} from "./tables";
import { buildUnsubscribeUrl } from "./unsubscribe-page";

/** How long an item stays unread before it can cause an email. */
const GRACE_PERIOD = { hours: 1 };
const MIN_EMAIL_INTERVAL = { hours: 24 };

interface UnreadSummary {
  userId: string;
  email: string;
  messageCount: number;
  invitationCount: number;
}

/** Lists the members with an unread item that is past the grace period and in no earlier email. */
function listDueSummaries({ db }: ServerContext, now: DateTime<true>): Promise<UnreadSummary[]> {
  const unreadItems = unionAll(
    db
      .select({
        userId: participantsTable.userId,
        at: messagesTable.createdAt,
        isMessage: sql<boolean>`true`.as("is_message"),
      })
      .from(participantsTable)
      .innerJoin(messagesTable, isUnreadByParticipant)
      .where(buildNotBlockedCondition(participantsTable.userId, participantsTable.otherUserId)),
    db
      .select({
        userId: circleMembersTable.userId,
        at: circleMembersTable.joinedAt,
        isMessage: sql<boolean>`false`.as("is_message"),
      })
      .from(circleMembersTable)
      .where(
        and(
          eq(circleMembersTable.status, "invited"),
          buildNotBlockedCondition(circleMembersTable.userId, circleMembersTable.inviterId),
        ),
      ),
  ).as("unread_items");

  const { sentAt } = unreadEmailsTable;
  const isDueItem = and(
    lte(unreadItems.at, now.minus(GRACE_PERIOD).toISO()),
    or(isNull(sentAt), gt(unreadItems.at, sentAt)),
  );
  return db
    .select({
      userId: usersTable.id,
      email: sql<string>`${usersTable.signInEmail}`,
      messageCount: sql`count(*) FILTER (WHERE ${unreadItems.isMessage})`.mapWith(Number),
      invitationCount: sql`count(*) FILTER (WHERE NOT ${unreadItems.isMessage})`.mapWith(Number),
    })
    .from(unreadItems)
    .innerJoin(usersTable, eq(usersTable.id, unreadItems.userId))
    .leftJoin(unreadEmailsTable, eq(unreadEmailsTable.userId, usersTable.id))
    .leftJoin(unreadEmailSettingsTable, eq(unreadEmailSettingsTable.ownerId, usersTable.id))
    .where(
      and(
        isNotNull(usersTable.signInEmail),
        sql`${unreadEmailSettingsTable.isEnabled} IS NOT false`,
        or(isNull(sentAt), lte(sentAt, now.minus(MIN_EMAIL_INTERVAL).toISO())),
      ),
    )
    .groupBy(usersTable.id)
    .having(sql`bool_or(${isDueItem})`);
}

function formatItemCount(count: number, noun: string): string | null {
  return count > 0 ? `${count} ${noun}${count === 1 ? "" : "s"}` : null;
}

/** It holds counts only. Even a name would let a stranger put their own words in our email. */
function buildEmail(config: Config, summary: UnreadSummary): MailMessage {
  const items = joinNonEmpty(
    [
      formatItemCount(summary.messageCount, "unread message"),
      formatItemCount(summary.invitationCount, "invitation"),
    ],
    " and ",
  );
  const paragraphs = [
    `You have ${items} on Kithline.`,
    hasWebApp
      ? `Open the app to catch up, or use your browser:\n${config.PUBLIC_URL}${WEB_APP_PATH}`
      : "Open the app to catch up.",
    `We send this at most once a day. Turn it off in Settings, or here:\n${buildUnsubscribeUrl(config, summary.userId)}`,
  ];
  return { to: summary.email, subject: `${items} on Kithline`, text: paragraphs.join("\n\n") };
}

/** The row lock keeps overlapping runs from both sending, and a failed send rolls the row back. */
function sendEmailOnce(
  { db, config, mailer }: ServerContext,
  summary: UnreadSummary,
  now: DateTime<true>,
): Promise<void> {
  const sentAt = now.toISO();
  return db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(unreadEmailsTable)
      .values({ userId: summary.userId, sentAt })
      .onConflictDoUpdate({
        target: unreadEmailsTable.userId,
        set: { sentAt },
        setWhere: lte(unreadEmailsTable.sentAt, now.minus(MIN_EMAIL_INTERVAL).toISO()),
      });
    if (rowCount === 0) return;
    await mailer.sendMail(buildEmail(config, summary)).catch((error: unknown) => {
      if (!isRecipientRejection(error)) throw error;
    });
  });
}

export async function sendUnreadEmails(context: ServerContext, now: DateTime<true>): Promise<void> {
  for (const summary of await listDueSummaries(context, now)) {
    // One failing address must not hold up the others. The next run tries it again.
    await sendEmailOnce(context, summary, now).catch((error: unknown) =>
      context.logger.error({ err: error }, "unread email failed"),
    );
  }
}

export const unreadEmailJob: Job = {
  name: "sendUnreadEmails",
  schedule: "11 * * * *",
  run: (context) => sendUnreadEmails(context, DateTime.utc()),
};
