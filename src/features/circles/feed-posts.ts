import type { CirclePost, FeedPost } from "@kithline/domain/circles/post";
import { compareNewestFirst } from "@kithline/domain/instants";
import type { Card } from "@kithline/domain/profile/card";
import type { DateTime } from "luxon";
import { formatDay, parseInstant } from "shared/utils/dates";
import { formatCount } from "shared/utils/format";

interface FeedSources {
  loadedPosts: readonly FeedPost[];
  hasOlderPosts: boolean;
  ownPosts: readonly CirclePost[];
  ownCard: Card;
}

/** My own posts come from the device, which also has the unsent ones and omits the deleted ones. */
export function mergeFeedPosts({
  loadedPosts,
  hasOlderPosts,
  ownPosts,
  ownCard,
}: FeedSources): FeedPost[] {
  const oldestLoadedPost = hasOlderPosts ? loadedPosts.at(-1) : undefined;
  return ownPosts
    .filter((post) => !oldestLoadedPost || post.createdAt >= oldestLoadedPost.createdAt)
    .map((post) => ({ ...post, author: ownCard }))
    .concat(loadedPosts.filter((post) => post.authorId !== ownCard.id))
    .sort((first, second) => compareNewestFirst(first.createdAt, second.createdAt));
}

export function formatPostAge(createdAt: string, now: DateTime): string {
  const minutes = Math.floor(now.diff(parseInstant(createdAt)).as("minutes"));
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return "Just now";
  if (hours < 1) return `${minutes} min ago`;
  return hours < 24 ? `${formatCount(hours, "hour")} ago` : formatDay(createdAt, now);
}
