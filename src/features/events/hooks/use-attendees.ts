import { eventRoutes } from "@kithline/domain/events/routes";
import { LIMITS } from "@kithline/domain/limits";
import type { Card } from "@kithline/domain/profile/card";
import { type SavedListResult, useSavedList } from "features/saved-lists";
import { usePagedRouteQuery } from "store/sync/use-route-query";

/** While `isEnabled` is false it fetches nothing, and returns the saved list. */
export function useAttendees(eventId: string, isEnabled = true): SavedListResult<Card> {
  const input = isEnabled ? { id: eventId, limit: LIMITS.pageSize } : null;
  return useSavedList("attendees", eventId, usePagedRouteQuery(eventRoutes.listAttendees, input));
}
