import type { RouteInput } from "@kithline/domain/api/route";
import { getConversationId } from "@kithline/domain/chat/conversation";
import type { Message } from "@kithline/domain/chat/message";
import { chatRoutes } from "@kithline/domain/chat/routes";
import { createId } from "@kithline/domain/ids";
import type { ApiMember } from "./api-member";

type MessageFields = RouteInput<typeof chatRoutes.sendMessage>;

export function buildMessageInput(
  sender: { id: string },
  recipient: { id: string },
  fields: Partial<MessageFields> = { text: "Hello" },
): MessageFields {
  const conversationId = getConversationId(sender.id, recipient.id);
  return {
    conversationId,
    recipientId: recipient.id,
    clientId: createId(),
    kind: "text",
    ...fields,
  };
}

export function sendText(
  sender: Pick<ApiMember, "id" | "api">,
  recipient: { id: string },
  text: string,
): Promise<Message> {
  return sender.api.call(chatRoutes.sendMessage, buildMessageInput(sender, recipient, { text }));
}

export async function sendImage(
  sender: ApiMember,
  recipient: ApiMember,
  jpeg: Buffer,
): Promise<Message> {
  const { url: mediaUrl } = await sender.api.uploadMedia({
    body: new Blob([new Uint8Array(jpeg)]),
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
  const input = buildMessageInput(sender, recipient, { kind: "image", mediaUrl });
  return sender.api.call(chatRoutes.sendMessage, input);
}
