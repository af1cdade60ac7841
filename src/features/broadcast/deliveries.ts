import { sendMessage } from "@kithline/domain/chat/commands";
import { createValidationError } from "@kithline/domain/errors";
import { createId } from "@kithline/domain/ids";
import { LIMITS } from "@kithline/domain/limits";
import type { Card } from "@kithline/domain/profile/card";
import { buildSendCall } from "store/chat/send-call";
import type { OutboxEntry } from "store/sync/outbox-entry";
import { filterCommandEntries } from "store/sync/selectors";
import { submitCommands } from "store/sync/thunks";
import type { AppThunk } from "store/types";
import { personalizeText } from "./broadcast-text";

/** One recipient's message of a broadcast. */
export interface Delivery {
  recipient: Card;
  clientId: string;
}

export interface DeliveryReport {
  sent: Card[];
  waiting: Card[];
  failed: { recipient: Card; entryId: string; reason: string }[];
}

export function getRecipientLimitMessage(recipientCount: number): string | undefined {
  const excessCount = recipientCount - LIMITS.broadcastRecipients;
  if (excessCount <= 0) return undefined;
  return `A broadcast can go to at most ${LIMITS.broadcastRecipients} people. Remove ${excessCount.toLocaleString()} to send it.`;
}

/** Queues one direct message for each recipient, all or none. */
export function sendBroadcast(
  senderId: string,
  recipients: readonly Card[],
  text: string,
): AppThunk<Promise<Delivery[]>> {
  return async (dispatch) => {
    const limitMessage = getRecipientLimitMessage(recipients.length);
    if (limitMessage) throw createValidationError(limitMessage);

    const deliveries = recipients.map((recipient) => ({ recipient, clientId: createId() }));
    const calls = deliveries.map(({ recipient, clientId }) =>
      buildSendCall(senderId, recipient, { clientId, text: personalizeText(text, recipient.name) }),
    );
    await dispatch(submitCommands(calls));
    return deliveries;
  };
}

/** A message leaves `outboxEntries` when the server acknowledges it. */
export function buildDeliveryReport(
  deliveries: readonly Delivery[],
  outboxEntries: readonly OutboxEntry[],
): DeliveryReport {
  const entriesByClientId = new Map(
    filterCommandEntries(outboxEntries, sendMessage).map((entry) => [entry.input.clientId, entry]),
  );
  const report: DeliveryReport = { sent: [], waiting: [], failed: [] };
  for (const { recipient, clientId } of deliveries) {
    const entry = entriesByClientId.get(clientId);
    if (!entry) report.sent.push(recipient);
    else if (!entry.refusal) report.waiting.push(recipient);
    else report.failed.push({ recipient, entryId: entry.id, reason: entry.refusal.message });
  }
  return report;
}
