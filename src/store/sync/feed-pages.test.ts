import { expect, test, vi } from "vitest";
import { readFeedPages } from "./feed-pages";

async function readFeed(pagesByCursor, options) {
  const requestPage = vi.fn(async (cursor) => {
    if (!pagesByCursor[cursor]) throw new Error(`No page after cursor ${cursor}`);
    return { hasMore: true, ...pagesByCursor[cursor] };
  });
  const pageCursors = [];
  await readFeedPages(requestPage, "0", (page) => pageCursors.push(page.cursor), options);
  return { pageCursors, requestedCursors: requestPage.mock.calls.flat() };
}

test("a prefetched page is requested once and delivered in order", async () => {
  const result = await readFeed({
    0: { cursor: "1", prefetchCursor: "2" },
    1: { cursor: "2" },
    2: { cursor: "3", hasMore: false },
  });
  expect(result).toEqual({ pageCursors: ["1", "2", "3"], requestedCursors: ["0", "1", "2"] });
});

test("a prefetched page is discarded when the page before it ends at another cursor", async () => {
  const { pageCursors } = await readFeed({
    0: { cursor: "1", prefetchCursor: "2" },
    1: { cursor: "5" },
    2: { cursor: "3", hasMore: false },
    5: { cursor: "6", hasMore: false },
  });
  expect(pageCursors).toEqual(["1", "5", "6"]);
});

test("the failure of a discarded prefetch is ignored", async () => {
  const { pageCursors } = await readFeed({
    0: { cursor: "1", prefetchCursor: "2" },
    1: { cursor: "5", hasMore: false },
  });
  expect(pageCursors).toEqual(["1", "5"]);
});

test("the failure of a needed prefetch fails the read", async () => {
  const reading = readFeed({ 0: { cursor: "1", prefetchCursor: "2" }, 1: { cursor: "2" } });
  await expect(reading).rejects.toThrow("No page after cursor 2");
});

test("without prefetching, the prefetch cursor is never requested", async () => {
  const pages = { 0: { cursor: "1", prefetchCursor: "2" }, 1: { cursor: "5", hasMore: false } };
  const { requestedCursors } = await readFeed(pages, { isPrefetching: false });
  expect(requestedCursors).toEqual(["0", "1"]);
});
