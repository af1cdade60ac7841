import type { DomainModule } from "../sync/module";
import { markRead, sendMessage, setUnreadEmail } from "./commands";
import { conversationCollection } from "./conversation";
import { unreadEmailSettingCollection } from "./email-setting";
import { pendingMessageCollection } from "./message";
import { chatRoutes } from "./routes";
import { logPendingMessages } from "./timeline-entries";

export const chatModule: DomainModule = {
  routes: chatRoutes,
  collections: [conversationCollection, pendingMessageCollection, unreadEmailSettingCollection],
  commands: [sendMessage, markRead, setUnreadEmail],
  triggers: [logPendingMessages],
};
