import type { Message } from "@kithline/domain/chat/message";

/**
 * Merges stored messages into one run that ends at the newest, oldest first. What lies before a gap
 * in the sequence is dropped, so the screen never hides missing messages, and paging fetches them.
 */
export function mergeMessages(known: readonly Message[], added: readonly Message[]): Message[] {
  const messagesBySequence = new Map<number, Message>();
  let newestSequence = 0;
  for (const message of [...known, ...added]) {
    messagesBySequence.set(message.sequence, message);
    newestSequence = Math.max(newestSequence, message.sequence);
  }

  const run: Message[] = [];
  let message = messagesBySequence.get(newestSequence);
  while (message) {
    run.push(message);
    message = messagesBySequence.get(message.sequence - 1);
  }
  return run.reverse();
}
