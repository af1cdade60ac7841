import type { Page } from "@kithline/domain/api/pagination";
import type { Route, RouteInput, RouteResponse } from "@kithline/domain/api/route";
import {
  type FetchQueryOptions,
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { AppDispatch } from "store/types";
import { useAppDispatch } from "store/use-store";
import { callRoute } from "./thunks";

type PageItem<R> = RouteResponse<R> extends Page<infer Item> ? Item : never;

export function buildRouteQuery<R extends Route>(
  dispatch: AppDispatch,
  route: R,
  input: RouteInput<R> | null,
): FetchQueryOptions<RouteResponse<R>> {
  return {
    queryKey: [route.path, input],
    queryFn: input ? ({ signal }) => dispatch(callRoute(route, input, signal)) : skipToken,
  };
}

/** Reads data that belongs to others. The query key is `[route.path, input]`; `null` disables it. */
export function useRouteQuery<R extends Route>(
  route: R,
  input: RouteInput<R> | null,
): UseQueryResult<RouteResponse<R>> {
  return useQuery(buildRouteQuery(useAppDispatch(), route, input));
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Like `useRouteQuery` for a `{items, next}` route. `data` is the items of all loaded pages. */
export function usePagedRouteQuery<R extends Route>(
  route: R,
  input: RouteInput<R> | null,
): UseInfiniteQueryResult<PageItem<R>[]> {
  const dispatch = useAppDispatch();
  return useInfiniteQuery({
    queryKey: [route.path, input],
    queryFn: input
      ? async ({ pageParam: cursor, signal }) =>
          (await dispatch(callRoute(route, { ...input, cursor }, signal))) as Page<PageItem<R>>
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: flattenPages<PageItem<R>>,
  });
}
