import { circleCollection } from "@kithline/domain/circles/circle";
import { eventRoutes } from "@kithline/domain/events/routes";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useDebouncedValue } from "shared/hooks/use-debounced-value";
import { selectTable } from "store/records/selectors";
import { useAppSelector } from "store/use-store";

// Guests arrive in bursts, and each one changes the version.
const REFRESH_DELAY_MS = 300;

/** Reloads the attendee lists when the members of the event's circle change. */
export function useAttendeeRefresh(circleId: string): void {
  const queryClient = useQueryClient();
  const membersVersion = useAppSelector(
    (state) => selectTable(state, circleCollection).get(circleId)?.membersVersion,
  );
  const version = useDebouncedValue(membersVersion, REFRESH_DELAY_MS);
  const loadedVersionRef = useRef(version);

  useEffect(() => {
    if (version === loadedVersionRef.current) return;
    loadedVersionRef.current = version;
    void queryClient.invalidateQueries({ queryKey: [eventRoutes.listAttendees.path] });
  }, [queryClient, version]);
}
