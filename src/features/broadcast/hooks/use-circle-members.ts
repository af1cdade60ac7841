import type { Circle } from "@kithline/domain/circles/circle";
import { circleRoutes } from "@kithline/domain/circles/routes";
import { LIMITS } from "@kithline/domain/limits";
import type { Card } from "@kithline/domain/profile/card";
import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import { callRoute } from "store/sync/thunks";
import type { AppThunk } from "store/types";
import { useAppDispatch } from "store/use-store";

export interface CircleMembers {
  cards: Card[];
  isLoading: boolean;
  hasFailed: boolean;
  retryFailed: () => void;
}

function fetchMemberCards(id: string, signal: AbortSignal): AppThunk<Promise<Card[]>> {
  return async (dispatch) => {
    let cards: Card[] = [];
    let cursor: string | undefined;
    do {
      const input = { id, cursor, limit: LIMITS.pageSize };
      const page = await dispatch(callRoute(circleRoutes.listMembers, input, signal));
      cards = cards.concat(page.items.map((member) => member.card));
      cursor = page.next ?? undefined;
    } while (cursor);
    return cards;
  };
}

function combineQueries(queries: UseQueryResult<Card[]>[]): CircleMembers {
  const failedQueries = queries.filter((query) => query.isLoadingError);
  return {
    cards: queries.flatMap((query) => query.data ?? []),
    isLoading: queries.some((query) => query.isPending),
    hasFailed: failedQueries.length > 0,
    retryFailed: () => failedQueries.forEach((query) => void query.refetch()),
  };
}

/** Fetches every member of each circle. */
export function useCircleMembers(circles: readonly Circle[]): CircleMembers {
  const dispatch = useAppDispatch();
  return useQueries({
    queries: circles.map(({ id, membersVersion }) => ({
      queryKey: ["broadcast-members", id, membersVersion],
      queryFn: ({ signal }: { signal: AbortSignal }) => dispatch(fetchMemberCards(id, signal)),
    })),
    combine: combineQueries,
  });
}
