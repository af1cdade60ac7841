import type { ComponentProps, ReactNode } from "react";
import { PagedListFooter } from "shared/components/PagedListFooter";
import type { SavedListResult } from "../hooks/use-saved-list";

interface SavedListFooterProps extends Omit<ComponentProps<typeof PagedListFooter>, "query"> {
  list: SavedListResult;
}

/** Once there are items, it reports only on the next page. `StaleListNotice` covers the first. */
export function SavedListFooter({ list, ...footerProps }: SavedListFooterProps): ReactNode {
  const { query, items } = list;
  if (items && !query.isFetchingNextPage && !query.isFetchNextPageError) {
    return footerProps.children;
  }
  return <PagedListFooter query={query} {...footerProps} />;
}
