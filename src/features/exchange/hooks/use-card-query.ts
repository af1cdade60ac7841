import type { Card } from "@kithline/domain/profile/card";
import { profileRoutes } from "@kithline/domain/profile/routes";
import {
  type FetchQueryOptions,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { buildRouteQuery } from "store/sync/use-route-query";
import type { AppDispatch } from "store/types";
import { useAppDispatch } from "store/use-store";

// A code can expire at any time, so a result is cached only from its prefetch to the sheet's mount.
const CACHE_TIME_MS = 1_000;

function buildCardQuery(dispatch: AppDispatch, shareToken: string): FetchQueryOptions<Card> {
  const query = buildRouteQuery(dispatch, profileRoutes.getCard, { shareToken });
  return { ...query, gcTime: CACHE_TIME_MS };
}

/** Returns a function that starts the request of `useCardQuery` before its sheet has rendered. */
export function useCardPrefetch(): (shareToken: string) => void {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  return (shareToken) => void queryClient.prefetchQuery(buildCardQuery(dispatch, shareToken));
}

export function useCardQuery(shareToken: string): UseQueryResult<Card> {
  const query = buildCardQuery(useAppDispatch(), shareToken);
  return useQuery({ ...query, refetchOnMount: false, retryOnMount: false });
}
