import type { RouteResponse } from "@kithline/domain/api/route";
import { circleCollection } from "@kithline/domain/circles/circle";
import type { EventRecord } from "@kithline/domain/events/event";
import { eventRoutes } from "@kithline/domain/events/routes";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { showErrorToast, showToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { formatCount } from "shared/utils/format";
import { useRecord } from "store/records/use-records";
import { callRouteAndPull } from "store/sync/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";
import { selectHeldTicket } from "../event-selectors";
import { JoinCircleSheet } from "./JoinCircleSheet";

function describeExport({
  addedCount,
  skippedCount,
}: RouteResponse<typeof eventRoutes.exportAttendees>): string {
  if (addedCount + skippedCount === 0) return "Nobody else has joined the circle yet.";
  const added = addedCount > 0 ? `Added ${formatCount(addedCount, "contact")}.` : "Nobody new.";
  return skippedCount > 0
    ? `${added} Skipped ${skippedCount.toLocaleString()} you already have.`
    : added;
}

/** Offers to join the event's circle and, once I have, to export its attendees. */
export function CircleAction({ event }: { event: EventRecord }): ReactNode {
  const dispatch = useAppDispatch();
  const { openDrawer } = useDrawer();
  const circle = useRecord(circleCollection, event.circleId);
  const ticket = useAppSelector((state) => selectHeldTicket(state, event));
  const exportAll = useAsyncAction(async () => {
    const counts = await dispatch(callRouteAndPull(eventRoutes.exportAttendees, { id: event.id }));
    showToast(describeExport(counts));
  }, showErrorToast);
  // The organizer's primary action is in the page's header.
  const variant = ticket ? "primary" : "secondary";

  if (circle?.sharesCard) {
    return (
      <Button
        variant={variant}
        label="Export all attendees to contacts"
        isLoading={exportAll.isPending}
        onPress={() => exportAll.run()}
      />
    );
  }
  const code = ticket?.code ?? event.joinCode;
  if (!code || event.cancelledAt) return null;
  return (
    <Button
      variant={variant}
      icon={UsersIcon}
      label={ticket ? "Join event circle" : "Share my card with guests"}
      onPress={() => openDrawer(<JoinCircleSheet code={code} />)}
    />
  );
}
