import type { Message } from "@kithline/domain/chat/message";
import { chatRoutes } from "@kithline/domain/chat/routes";
import { selectSavedList } from "store/saved-lists/slice";
import { saveList } from "store/saved-lists/thunks";
import { callRoute } from "store/sync/thunks";
import type { AppThunk } from "store/types";
import { mergeMessages } from "./message-history";

/**
 * Resolves to the messages just before `newerMessages`, which are oldest first. A stored message
 * never changes, so the server is asked only for those that the device has not saved.
 */
export function loadOlderMessages(
  conversationId: string,
  newerMessages: readonly Message[],
): AppThunk<Promise<readonly Message[]>> {
  return async (dispatch, getState) => {
    const source = { kind: "messages", id: conversationId } as const;
    const cursor = newerMessages[0]?.sequence ?? 1;
    const savedMessages = selectSavedList(getState(), source)?.items ?? [];
    // Matched by id, because a restored server gives the sequences of lost messages to new ones.
    const savedIndex = savedMessages.findIndex(({ id }) => id === newerMessages[0]?.id) + 1;
    const olderMessages =
      savedIndex > 0 && savedIndex < savedMessages.length
        ? savedMessages.slice(savedIndex)
        : (await dispatch(callRoute(chatRoutes.listMessages, { conversationId, cursor }))).items;

    // Newest first, because a list that is too long loses its end.
    const allMessages = mergeMessages(newerMessages, olderMessages).reverse();
    dispatch(saveList(source, allMessages, allMessages.at(-1)?.sequence !== 1));
    return olderMessages;
  };
}
