import type { SyncPage } from "@kithline/domain/sync/routes";

/**
 * Passes each page of the change feed after `startCursor` to `onPage`, in order. With `isPrefetching`
 * one more page is requested ahead, so that the server and the device work at the same time.
 */
export async function readFeedPages(
  requestPage: (cursor: string | undefined) => Promise<SyncPage>,
  startCursor: string | undefined,
  onPage: (page: SyncPage) => void,
  { isPrefetching = true } = {},
): Promise<void> {
  let prefetch: { cursor: string; response: Promise<SyncPage> } | undefined;
  let page = await requestPage(startCursor);
  onPage(page);
  while (page.hasMore) {
    // The cursors differ when a record on this page changed after the prefetch cursor was issued.
    const response =
      prefetch?.cursor === page.cursor ? prefetch.response : requestPage(page.cursor);
    const cursor = isPrefetching ? page.prefetchCursor : undefined;
    prefetch = cursor ? { cursor, response: requestPage(cursor) } : undefined;
    // A prefetch that is never awaited must not become an unhandled rejection.
    prefetch?.response.catch(() => undefined);
    page = await response;
    onPage(page);
  }
}
