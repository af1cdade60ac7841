import { CHAT_EVENTS, type Message } from "@kithline/domain/chat/message";
import { useEffect, useEffectEvent } from "react";
import { subscribeToSocket } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

/** Delivery is at most once. The change feed is what makes a conversation complete. */
export function useNewMessageListener(listener: (message: Message) => void): void {
  const dispatch = useAppDispatch();
  const handleMessage = useEffectEvent(listener);
  useEffect(
    () =>
      dispatch(
        subscribeToSocket(CHAT_EVENTS.newMessage, (payload) => handleMessage(payload as Message)),
      ),
    [dispatch],
  );
}
