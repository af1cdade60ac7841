import { DateTime } from "luxon";
import { expect, test } from "vitest";
import { formatPostAge, mergeFeedPosts } from "./feed-posts";

const ownCard = { id: "me", name: "Ana" };

function buildPost(authorId: string, day: number) {
  return { id: `${authorId}-${day}`, authorId, createdAt: `2026-03-0${day}T10:00:00.000Z` };
}

function listMergedIds(loadedPosts, ownPosts, hasOlderPosts = false) {
  return mergeFeedPosts({ loadedPosts, ownPosts, hasOlderPosts, ownCard }).map(({ id }) => id);
}

test("a post that is on the device and in a loaded page appears once", () => {
  const ownPost = buildPost("me", 1);
  expect(listMergedIds([buildPost("ivy", 2), ownPost], [ownPost])).toEqual(["ivy-2", "me-1"]);
});

test("a post that I deleted leaves a page that was loaded earlier", () => {
  expect(listMergedIds([buildPost("me", 1)], [])).toEqual([]);
});

test("my posts beyond the loaded pages wait for their page", () => {
  const ownPosts = [buildPost("me", 1), buildPost("me", 3)];
  expect(listMergedIds([buildPost("ivy", 2)], ownPosts, true)).toEqual(["me-3", "ivy-2"]);
});

test.each([
  [-2, "Just now"],
  [59, "59 min ago"],
  [60, "1 hour ago"],
  [24 * 60, "Yesterday"],
])("a post from %i minutes ago reads %j", (minutes, expected) => {
  const now = DateTime.local(2026, 6, 10, 12);
  expect(formatPostAge(now.minus({ minutes }).toISO()!, now)).toBe(expected);
});
