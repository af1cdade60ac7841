import type { Message } from "@kithline/domain/chat/message";
import { getDayNumber } from "shared/utils/day-numbers";

/**
 * Counts the messages on the day of the instant `at`. Returns `undefined` unless `recentMessages`,
 * oldest first, is known to include that day's first message.
 */
export function countDayMessages(
  recentMessages: readonly Pick<Message, "sequence" | "createdAt">[],
  at: string,
): number | undefined {
  const day = getDayNumber(at);
  const [oldest] = recentMessages;
  if (!oldest || (oldest.sequence > 1 && getDayNumber(oldest.createdAt) >= day)) return undefined;
  return recentMessages.filter(({ createdAt }) => getDayNumber(createdAt) === day).length;
}
