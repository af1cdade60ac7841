import { getConversationId } from "@kithline/domain/chat/conversation";
import { CHAT_EVENTS } from "@kithline/domain/chat/message";
import { chatRoutes } from "@kithline/domain/chat/routes";
import { safetyRoutes } from "@kithline/domain/safety/routes";
import { connectSocket } from "shared/api/socket-connection";
import type { ApiMember } from "../../dev/api-member";
import type { TestServer } from "./test-server";

export async function createPair(server: TestServer) {
  const ana = await server.createMember({ name: "Ana Reyes", phone: "+1 202 555 0101" });
  const ivy = await server.createMember({
    name: "Ivy Chen",
    title: "Founder",
    company: "Loomwork",
  });
  return { ana, ivy, conversationId: getConversationId(ana.id, ivy.id) };
}

/** Resolves once connected. `listPayloads` returns what a chat event has delivered so far. */
export async function openChatSocket(
  serverUrl: string,
  { token }: ApiMember,
  ackTimeoutMs?: number,
) {
  const socket = connectSocket(serverUrl, token, ackTimeoutMs);
  const received: { event: string; payload: unknown }[] = [];
  for (const event of Object.values(CHAT_EVENTS)) {
    socket.subscribe(event, (payload) => received.push({ event, payload }));
  }
  await new Promise((resolve) => socket.subscribe("connect", resolve));
  return {
    ...socket,
    sendMessage: (payload: object) => socket.emitWithAck(CHAT_EVENTS.send, payload),
    listPayloads: (event: string) =>
      received.filter((item) => item.event === event).map((item) => item.payload),
  };
}

export async function fetchConversations({ api }: ApiMember) {
  return (await api.call(chatRoutes.listConversations, {})).items;
}

/** Lists the texts of the member's recent messages, oldest first within each conversation. */
export async function fetchMessageTexts(member: ApiMember) {
  const conversations = await fetchConversations(member);
  return conversations.flatMap(({ recentMessages }) => recentMessages.map(({ text }) => text));
}

export function saveBlock(blocker: ApiMember, { id, user }: ApiMember) {
  return blocker.api.call(safetyRoutes.blockMember, { memberId: id, name: user.name });
}
