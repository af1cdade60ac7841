import type { Message, MessageContent } from "@kithline/domain/chat/message";
import { getDayNumber } from "shared/utils/day-numbers";
import type { OutgoingMessage } from "store/chat/selectors";

const GROUP_INTERVAL_MS = 5 * 60 * 1000;

export type MessageStatus = "received" | "sending" | "sent" | "read" | "refused";

export interface MessageRow {
  message: MessageContent & Pick<OutgoingMessage, "entryId" | "refusalMessage">;
  status: MessageStatus;
  isFirstOfDay: boolean;
  /** A group is consecutive messages with one status. Its last one shows the time and status. */
  isLastOfGroup: boolean;
}

interface ConversationState {
  userId: string;
  storedMessages: readonly Message[];
  outgoingMessages: readonly OutgoingMessage[];
  memberReadSequence: number;
}

function getStoredStatus(message: Message, state: ConversationState): MessageStatus {
  if (message.senderId !== state.userId) return "received";
  return message.sequence <= state.memberReadSequence ? "read" : "sent";
}

function getOutgoingStatus({ entryId, refusalMessage }: OutgoingMessage): MessageStatus {
  if (refusalMessage) return "refused";
  return entryId ? "sending" : "sent";
}

/** Oldest first. A stored copy replaces its outgoing one, also when it arrives before the ack. */
export function buildMessageRows(state: ConversationState): MessageRow[] {
  const storedIds = new Set(state.storedMessages.map((message) => message.id));
  const items = [
    ...state.storedMessages.map((message) => ({
      message,
      status: getStoredStatus(message, state),
    })),
    ...state.outgoingMessages
      .filter((message) => !storedIds.has(message.id))
      .map((message) => ({ message, status: getOutgoingStatus(message) })),
  ].map((item) => ({ ...item, time: Date.parse(item.message.createdAt) }));

  return items.map(({ message, status, time }, index) => {
    const [previous, next] = [items[index - 1], items[index + 1]];
    const isContinued = next?.status === status && next.time - time < GROUP_INTERVAL_MS;
    return {
      message,
      status,
      isFirstOfDay: !previous || getDayNumber(time) > getDayNumber(previous.time),
      isLastOfGroup: !isContinued,
    };
  });
}
