import MessageSquareIcon from "lucide-react-native/icons/message-square";
import type { AppFeature } from "core/features/feature";
import { selectUnreadCount } from "store/chat/selectors";
import { useAppSelector } from "store/use-store";
import { ChatSettings } from "./components/ChatSettings";
import { NewMessageMenuItem } from "./components/NewMessageMenuItem";
import { NewMessageToasts } from "./components/NewMessageToasts";
import { ChatsPage } from "./pages/ChatsPage";
import { ConversationPage } from "./pages/ConversationPage";

declare module "core/navigation/routes" {
  interface TabRoutes {
    Chats: undefined;
  }
  interface StackRoutes {
    Conversation: { memberId: string };
  }
}

export const chatFeature: AppFeature = {
  tab: {
    name: "Chats",
    component: ChatsPage,
    icon: MessageSquareIcon,
    useBadgeCount: () => useAppSelector(selectUnreadCount),
  },
  pages: { Conversation: { component: ConversationPage, path: "chats/:memberId" } },
  slots: {
    session: NewMessageToasts,
    newMenu: NewMessageMenuItem,
    settings: ChatSettings,
  },
};
