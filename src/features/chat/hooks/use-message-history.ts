import { conversationCollection } from "@kithline/domain/chat/conversation";
import type { Message } from "@kithline/domain/chat/message";
import { useState } from "react";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useRecord } from "store/records/use-records";
import { useAppDispatch } from "store/use-store";
import { mergeMessages } from "../message-history";
import { loadOlderMessages } from "../older-messages";
import { useNewMessageListener } from "./use-new-message-listener";

export interface MessageHistory {
  /** Oldest first, without gaps. */
  messages: readonly Message[];
  hasOlder: boolean;
  errorMessage: string | undefined;
  loadOlderPage: () => void;
}

/** Joins the recent messages on the device with live ones and with older pages from the server. */
export function useMessageHistory(conversationId: string): MessageHistory {
  const dispatch = useAppDispatch();
  const recentMessages = useRecord(conversationCollection, conversationId)?.recentMessages;
  const [messages, setMessages] = useState(recentMessages ?? []);

  // State keeps a message on screen after newer ones have pushed it out of `recentMessages`.
  const [mergedRecentMessages, setMergedRecentMessages] = useState(recentMessages);
  if (recentMessages !== mergedRecentMessages) {
    setMergedRecentMessages(recentMessages);
    setMessages(recentMessages ? mergeMessages(messages, recentMessages) : []);
  }

  useNewMessageListener((message) => {
    if (message.conversationId !== conversationId) return;
    setMessages((known) => {
      const isNext = message.sequence === (known.at(-1)?.sequence ?? 0) + 1;
      return isNext ? [...known, message] : known;
    });
  });

  const hasOlder = (messages[0]?.sequence ?? 1) > 1;
  const pageLoad = useAsyncAction(async (newerMessages: readonly Message[]) => {
    const olderMessages = await dispatch(loadOlderMessages(conversationId, newerMessages));
    setMessages((known) => mergeMessages(known, olderMessages));
  });

  function loadOlderPage(): void {
    if (hasOlder && !pageLoad.isPending) pageLoad.run(messages);
  }

  return { messages, hasOlder, errorMessage: pageLoad.errorMessage, loadOlderPage };
}
