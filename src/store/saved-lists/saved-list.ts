import type { Message } from "@kithline/domain/chat/message";
import type { CircleMember } from "@kithline/domain/circles/member";
import type { FeedPost } from "@kithline/domain/circles/post";
import type { Card } from "@kithline/domain/profile/card";

/** The item type of each list that is fetched on demand and kept for offline use. */
export interface ListItems {
  posts: FeedPost;
  members: CircleMember;
  attendees: Card;
  messages: Message;
}

export type ListKind = keyof ListItems;

/** The viewer's role, which decides what the server puts in a list. */
export type ListAccess = "owner" | "member" | "ticketHolder";

export interface ListSource<Kind extends ListKind = ListKind> {
  kind: Kind;
  /** The id of the circle, event or conversation. */
  id: string;
}

export interface SavedList<Kind extends ListKind = ListKind> extends ListSource<Kind> {
  access: ListAccess;
  items: readonly ListItems[Kind][];
  /** The server had more items after these. */
  hasMore: boolean;
  /** The length of `items` as JSON. */
  characterCount: number;
  /** The device's clock in epoch milliseconds. */
  savedTime: number;
}

export type SavedListsByKey = Readonly<Record<string, SavedList>>;

export function getListKey({ kind, id }: ListSource): string {
  return `${kind}/${id}`;
}
