import { conversationCollection } from "@kithline/domain/chat/conversation";
import { circleCollection } from "@kithline/domain/circles/circle";
import { eventCollection } from "@kithline/domain/events/event";
import { isActiveTicket, ticketCollection } from "@kithline/domain/events/ticket";
import {
  type BlockedMember,
  blockedMemberCollection,
} from "@kithline/domain/safety/blocked-member";
import type { Collection } from "@kithline/domain/sync/collection";
import { selectJoinedCircle } from "store/records/circle-selectors";
import type { RecordTable } from "store/records/record-table";
import { selectTable } from "store/records/selectors";
import { selectUser } from "store/session/slice";
import type { RootState } from "store/types";
import type { ListAccess, ListItems, ListKind, ListSource } from "./saved-list";

/** The collections that the rules below read. */
export const ACCESS_COLLECTIONS: readonly Collection[] = [
  blockedMemberCollection,
  circleCollection,
  conversationCollection,
  eventCollection,
  ticketCollection,
];

interface AccessRules<Item> {
  selectAccess: (state: RootState, id: string) => ListAccess | null;
  /** Omitted where a block hides nothing. */
  getMemberId?: (item: Item) => string;
}

function selectCircleAccess(state: RootState, circleId: string): ListAccess | null {
  const circle = selectJoinedCircle(state, circleId);
  if (!circle) return null;
  return circle.ownerId === selectUser(state)?.id ? "owner" : "member";
}

function selectEventAccess(state: RootState, eventId: string): ListAccess | null {
  const event = selectTable(state, eventCollection).get(eventId);
  if (!event) return null;
  if (selectCircleAccess(state, event.circleId)) return "member";
  const tickets = selectTable(state, ticketCollection).findBy("eventId", eventId);
  return tickets.some(isActiveTicket) ? "ticketHolder" : null;
}

function selectConversationAccess(state: RootState, conversationId: string): ListAccess | null {
  return selectTable(state, conversationCollection).get(conversationId) ? "member" : null;
}

const RULES_BY_KIND: { [Kind in ListKind]: AccessRules<ListItems[Kind]> } = {
  posts: { selectAccess: selectCircleAccess, getMemberId: (post) => post.authorId },
  members: { selectAccess: selectCircleAccess, getMemberId: (member) => member.userId },
  attendees: { selectAccess: selectEventAccess, getMemberId: (card) => card.id },
  messages: { selectAccess: selectConversationAccess },
};

/** Returns `null` when the records on the device show that the server would refuse the list. */
export function selectListAccess(state: RootState, { kind, id }: ListSource): ListAccess | null {
  return RULES_BY_KIND[kind].selectAccess(state, id);
}

/** Returns `items` itself when none of them belongs to a blocked member. */
export function omitBlockedItems<Kind extends ListKind>(
  kind: Kind,
  items: readonly ListItems[Kind][],
  blocks: RecordTable<BlockedMember, "memberId">,
): readonly ListItems[Kind][] {
  const { getMemberId } = RULES_BY_KIND[kind];
  if (!getMemberId || blocks.size === 0) return items;
  const keptItems = items.filter((item) => !blocks.findBy("memberId", getMemberId(item)).length);
  return keptItems.length === items.length ? items : keptItems;
}
