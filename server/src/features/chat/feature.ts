import { markRead, sendMessage, setUnreadEmail } from "@kithline/domain/chat/commands";
import { unreadEmailSettingCollection } from "@kithline/domain/chat/email-setting";
import { chatRoutes } from "@kithline/domain/chat/routes";
import { createNotFoundError } from "@kithline/domain/errors";
import type { ServerFeature } from "../../feature";
import { handleRoute } from "../../http/route-handler";
import { handleCommand } from "../../sync/command-handler";
import { createOwnedRepository } from "../../sync/owned-repository";
import { loadCards } from "../profile/cards";
import { conversationRepository, listConversations } from "./conversation-repository";
import { buildVisibleMessageCondition, listAllMessages, listMessages } from "./messages";
import { advanceReadSequence, markConversationsChanged } from "./participants";
import { enqueueMessage } from "./send-queue";
import { messagesTable, unreadEmailSettingsTable } from "./tables";
import { unreadEmailJob } from "./unread-email";
import { registerUnsubscribePage } from "./unsubscribe-page";

export const chatFeature: ServerFeature = {
  repositories: [
    conversationRepository,
    createOwnedRepository(unreadEmailSettingCollection, unreadEmailSettingsTable),
  ],
  jobs: [unreadEmailJob],
  registerRawRoutes: registerUnsubscribePage,
  handlers: [
    handleRoute(chatRoutes.getMember, async (request) => {
      const { memberId } = request.input;
      const card = (await loadCards(request, [memberId], "public")).get(memberId);
      if (!card) throw createNotFoundError("member");
      return card;
    }),
    handleRoute(chatRoutes.listConversations, (request) =>
      listConversations(request, request.input.cursor),
    ),
    handleRoute(chatRoutes.listMessages, (request) =>
      listMessages(request, request.input.conversationId, request.input.cursor),
    ),
    {
      ...handleRoute(sendMessage.route, (request) => enqueueMessage(request, request.input)),
      socketEvent: sendMessage.socketEvent,
    },
    handleCommand(markRead, { execute: advanceReadSequence }),
    handleCommand(setUnreadEmail),
  ],
  mediaUses: [
    { mediaIdColumn: messagesTable.mediaId, buildViewerCondition: buildVisibleMessageCondition },
  ],
  markCardCopiesChanged: markConversationsChanged,
  beforeAccountDeletion: markConversationsChanged,
  exportUnsyncedData: async (context) => ({ messages: await listAllMessages(context) }),
};
