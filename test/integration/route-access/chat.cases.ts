import type { Route } from "@kithline/domain/api/route";
import { chatRoutes } from "@kithline/domain/chat/routes";
import { createId } from "@kithline/domain/ids";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { safetyRoutes } from "@kithline/domain/safety/routes";
import { buildUnsubscribeUrl } from "@kithline/server/features/chat/unsubscribe-page";
import * as z from "zod";
import { buildMessageInput, sendText } from "../../../dev/chat-messages";
import { defineRouteCase, PRIVATE_TEXT, type RouteCaseContext } from "./route-case";

async function receivePrivateMessage({ server, owner }: RouteCaseContext) {
  return sendText(await server.createMember(), owner, PRIVATE_TEXT);
}

async function createConversation(context: RouteCaseContext) {
  return { conversationId: (await receivePrivateMessage(context)).conversationId };
}

/** The outsider presents their own signature with the owner's id. */
function defineUnsubscribeCase(method: Route["method"]) {
  const query = z.object({ member: z.string(), signature: z.string() });
  const route = { method, path: "/unsubscribe", summary: "", query, isPublic: true } as const;
  return defineRouteCase(route, 404, ({ server, owner, outsider }) => {
    const { searchParams } = new URL(buildUnsubscribeUrl(server.context.config, outsider.id));
    return { member: owner.id, signature: searchParams.get("signature")! };
  });
}

export const cases = [
  defineRouteCase(chatRoutes.getMember, 200, async ({ owner }) => {
    await owner.api.call(profileRoutes.updateProfile, { bio: PRIVATE_TEXT, email: owner.email });
    return { memberId: owner.id };
  }),
  defineRouteCase(chatRoutes.listConversations, 200, async (context) => {
    await createConversation(context);
    return {};
  }),
  defineRouteCase(chatRoutes.listMessages, 404, createConversation),
  defineRouteCase(chatRoutes.markRead, 404, createConversation),
  defineRouteCase(chatRoutes.sendMessage, 404, async (context) => {
    const { senderId } = await receivePrivateMessage(context);
    return buildMessageInput({ id: senderId }, context.owner);
  }),
  defineRouteCase(chatRoutes.setUnreadEmail, 204, () => ({ isEnabled: false })),
  defineUnsubscribeCase("GET"),
  defineUnsubscribeCase("POST"),
  defineRouteCase(safetyRoutes.blockMember, 204, ({ owner }) => ({
    memberId: owner.id,
    name: "Olive",
  })),
  defineRouteCase(safetyRoutes.unblockMember, 404, async ({ owner, outsider }) => {
    await owner.api.call(safetyRoutes.blockMember, { memberId: outsider.id, name: PRIVATE_TEXT });
    return { memberId: owner.id };
  }),
  defineRouteCase(safetyRoutes.createReport, 404, async (context) => {
    const { id: targetId } = await receivePrivateMessage(context);
    return { id: createId(), targetType: "message", targetId, reason: "spam" } as const;
  }),
];
