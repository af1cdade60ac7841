import { sendMessage } from "@kithline/domain/chat/commands";
import { getConversationId } from "@kithline/domain/chat/conversation";
import { createId } from "@kithline/domain/ids";
import type { Card } from "@kithline/domain/profile/card";
import type { PickedMedia } from "core/services/data-services";
import { buildCommandCall, type CommandCall } from "store/sync/command-call";

interface MessageDraft {
  clientId?: string;
  text?: string;
  media?: PickedMedia;
}

export function buildSendCall(
  senderId: string,
  recipient: Card,
  { clientId = createId(), text, media }: MessageDraft,
): CommandCall {
  return buildCommandCall(
    sendMessage,
    {
      conversationId: getConversationId(senderId, recipient.id),
      recipientId: recipient.id,
      clientId,
      kind: media?.mediaType ?? "text",
      text,
      mediaUrl: media?.uri,
    },
    { context: recipient, attachment: media && { field: "mediaUrl", media } },
  );
}
