import { markRead } from "@kithline/domain/chat/commands";
import { conversationCollection } from "@kithline/domain/chat/conversation";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useServices } from "core/services/use-services";
import { showErrorToast } from "shared/components/Toast";
import { useRecord } from "store/records/use-records";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

/** Marks the conversation as read while its page is on top and the app is in the foreground. */
export function useReadMarking(conversationId: string): void {
  const dispatch = useAppDispatch();
  const services = useServices();
  const isFocused = useIsFocused();
  const conversation = useRecord(conversationCollection, conversationId);
  const sequence = conversation?.unreadCount ? conversation.recentMessages.at(-1)?.sequence : null;

  useEffect(() => {
    if (!isFocused || !sequence) return;
    const submitRead = (): void => {
      dispatch(submitCommand(markRead, { conversationId, sequence })).catch(showErrorToast);
    };
    if (AppState.currentState === "background") return services.subscribeToForeground(submitRead);
    submitRead();
    return undefined;
  }, [conversationId, dispatch, isFocused, sequence, services]);
}
