import { conversationCollection, getConversationId } from "@kithline/domain/chat/conversation";
import type { Card } from "@kithline/domain/profile/card";
import { shallowEqual } from "react-redux";
import { buildContactCard, selectOutgoingMessages } from "store/chat/selectors";
import { selectContactForMember, selectTable } from "store/records/selectors";
import { useUser } from "store/session/use-user";
import type { RootState } from "store/types";
import { useAppSelector } from "store/use-store";

export function selectKnownMember(
  state: RootState,
  conversationId: string,
  memberId: string,
): Card | undefined {
  const contact = selectContactForMember(state, memberId);
  if (contact) return buildContactCard(memberId, contact);
  return (
    selectTable(state, conversationCollection).get(conversationId)?.member ??
    selectOutgoingMessages(state).find(({ recipient }) => recipient.id === memberId)?.recipient
  );
}

/** Finds a member on this device: as a contact, or in a conversation. */
export function useKnownMember(memberId: string): Card | undefined {
  const conversationId = getConversationId(useUser().id, memberId);
  return useAppSelector(
    (state) => selectKnownMember(state, conversationId, memberId),
    shallowEqual,
  );
}
