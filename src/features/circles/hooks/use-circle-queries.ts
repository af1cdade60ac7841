import type { Circle } from "@kithline/domain/circles/circle";
import type { CircleMember, MemberStatus } from "@kithline/domain/circles/member";
import type { FeedPost } from "@kithline/domain/circles/post";
import { postRoutes } from "@kithline/domain/circles/post-routes";
import { circleRoutes } from "@kithline/domain/circles/routes";
import { isCircleShared } from "@kithline/domain/circles/rules";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { type SavedListResult, useSavedList } from "features/saved-lists";
import { useUser } from "store/session/use-user";
import { usePagedRouteQuery } from "store/sync/use-route-query";

const MEMBERS_PER_PAGE = 50;

/** Waits for a fetch in progress, because its response can predate `version`. */
function useRefetchOnChange(
  { isEnabled, isFetching, refetch }: UseInfiniteQueryResult,
  version: number,
): void {
  const fetchedVersionRef = useRef(version);
  useEffect(() => {
    if (!isEnabled || isFetching || fetchedVersionRef.current === version) return;
    fetchedVersionRef.current = version;
    void refetch();
  }, [isEnabled, isFetching, refetch, version]);
}

export function useFeed(circle: Circle): SavedListResult<FeedPost> {
  const input = isCircleShared(circle) ? { id: circle.id } : null;
  const query = usePagedRouteQuery(postRoutes.listPosts, input);
  useRefetchOnChange(query, circle.feedVersion);
  return useSavedList("posts", circle.id, query);
}

/** Invitations and requests are fetched only for the circle's owner. */
export function useMembersQuery(
  circle: Circle,
  status: Exclude<MemberStatus, "removed">,
  searchText = "",
): UseInfiniteQueryResult<CircleMember[]> {
  const isOwner = useUser().id === circle.ownerId;
  const isEnabled = isCircleShared(circle) && (status === "active" || isOwner);
  const input = { id: circle.id, status, q: searchText, limit: MEMBERS_PER_PAGE };
  const query = usePagedRouteQuery(circleRoutes.listMembers, isEnabled ? input : null);
  useRefetchOnChange(query, circle.membersVersion);
  return query;
}
