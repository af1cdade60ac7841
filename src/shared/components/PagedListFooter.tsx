import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ErrorState } from "./ErrorState";
import { SkeletonList } from "./Skeleton";

/** For a list's `onEndReached`. After a failure it leaves the next attempt to Retry. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
}

interface PagedListFooterProps {
  query: UseInfiniteQueryResult;
  skeleton?: ReactNode;
  /** Shown when the query is neither loading nor failed, such as an empty state. */
  children?: ReactNode;
}

export function PagedListFooter({
  query,
  skeleton = <SkeletonList rowCount={4} />,
  children,
}: PagedListFooterProps): ReactNode {
  if (query.isLoading || query.isFetchingNextPage) return skeleton;
  if (!query.isError) return children;
  const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return <ErrorState error={query.error} onRetry={retry} />;
}
