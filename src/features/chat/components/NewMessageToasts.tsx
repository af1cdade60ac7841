import { useToaster } from "@backpackapp-io/react-native-toast";
import { NavigationContainerRefContext } from "@react-navigation/native";
import { type ReactNode, use } from "react";
import { useStore } from "react-redux";
import { useIsDrawerOpen } from "core/drawer/use-drawer";
import type { StackParams } from "core/navigation/routes";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { showToast } from "shared/components/Toast";
import { useUser } from "store/session/use-user";
import type { RootState } from "store/types";
import { selectKnownMember } from "../hooks/use-known-member";
import { useNewMessageListener } from "../hooks/use-new-message-listener";

/** Announces a message that arrives while neither its conversation nor the Chats tab is shown. */
export function NewMessageToasts(): ReactNode {
  const store = useStore<RootState>();
  const userId = useUser().id;
  const navigationContainer = use(NavigationContainerRefContext);
  const { openPage } = useAppNavigation();
  const isDrawerOpen = useIsDrawerOpen();
  const isToastVisible = useToaster().toasts.some((toast) => toast.visible);

  function isChatVisible(memberId: string): boolean {
    const route = navigationContainer?.getCurrentRoute();
    if (route?.name !== "Conversation") return route?.name === "Chats";
    return (route.params as StackParams["Conversation"]).memberId === memberId;
  }

  useNewMessageListener(({ conversationId, senderId }) => {
    // A toast would cover a sheet's buttons, or replace one that offers Undo.
    if (senderId === userId || isDrawerOpen || isToastVisible || isChatVisible(senderId)) return;
    const sender = selectKnownMember(store.getState(), conversationId, senderId);
    showToast(sender ? `New message from ${sender.name}` : "You have a new message", {
      label: "Open",
      onPress: () => openPage("Conversation", { memberId: senderId }),
    });
  });
  return null;
}
