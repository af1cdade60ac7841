import type { Message } from "@kithline/domain/chat/message";
import type { MessageInput } from "@kithline/domain/chat/routes";
import { LIMITS } from "@kithline/domain/limits";
import type { MemberContext } from "../../context";
import { sendMessages } from "./send-messages";

interface QueuedSend {
  input: MessageInput;
  resolve(message: Message): void;
  reject(error: unknown): void;
}

/** A sender has an entry only while one of their transactions is running. */
const queuesBySenderId = new Map<string, QueuedSend[]>();

async function sendBatch(sender: MemberContext, batch: readonly QueuedSend[]): Promise<void> {
  try {
    const inputs = batch.map((send) => send.input);
    const outcomes = await sendMessages(sender, inputs);
    batch.forEach((send, index) => {
      const outcome = outcomes[index];
      if (!outcome || outcome instanceof Error) send.reject(outcome);
      else send.resolve(outcome);
    });
  } catch (error) {
    for (const send of batch) send.reject(error);
  }
}

async function drainQueue(sender: MemberContext, queue: QueuedSend[]): Promise<void> {
  queuesBySenderId.set(sender.userId, queue);
  while (queue.length > 0) await sendBatch(sender, queue.splice(0, LIMITS.broadcastRecipients));
  queuesBySenderId.delete(sender.userId);
}

/**
 * Resolves once the message is committed. Sends that arrive during one of the sender's transactions
 * share the next one (group commit). With a transaction each, a broadcast would fill the connection
 * pool with transactions that wait for the sender's lock.
 */
export function enqueueMessage(sender: MemberContext, input: MessageInput): Promise<Message> {
  return new Promise((resolve, reject) => {
    const send = { input, resolve, reject };
    const queue = queuesBySenderId.get(sender.userId);
    if (queue) queue.push(send);
    else void drainQueue(sender, [send]);
  });
}
