import { circleCollection } from "@kithline/domain/circles/circle";
import { parseCode } from "@kithline/domain/codes/codes";
import { CODE_EXPIRED } from "@kithline/domain/errors";
import { eventCollection, type EventRecord } from "@kithline/domain/events/event";
import { type EventPreview, eventRoutes } from "@kithline/domain/events/routes";
import { ticketCollection } from "@kithline/domain/events/ticket";
import InfoIcon from "lucide-react-native/icons/info";
import TicketXIcon from "lucide-react-native/icons/ticket-x";
import TimerOffIcon from "lucide-react-native/icons/timer-off";
import UserIcon from "lucide-react-native/icons/user";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { ScanMessage } from "features/exchange";
import { isRefusal } from "shared/api/api-errors";
import { Button } from "shared/components/Button";
import { DetailLine } from "shared/components/DetailLine";
import { ErrorState } from "shared/components/ErrorState";
import { ExpandableText } from "shared/components/ExpandableText";
import { Notice } from "shared/components/Notice";
import { SkeletonList } from "shared/components/Skeleton";
import { Column } from "shared/components/Stack";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { selectTable } from "store/records/selectors";
import { useRecord } from "store/records/use-records";
import { useRouteQuery } from "store/sync/use-route-query";
import type { RootState } from "store/types";
import { useAppSelector } from "store/use-store";
import { selectEvents, selectIsAttending } from "../event-selectors";
import { useJoinEvent } from "../hooks/use-join-event";
import { EventDetails } from "./EventDetails";
import { JoinCircleSheet } from "./JoinCircleSheet";

/** Finds the event behind a code of my own, so that it opens without a connection. */
function selectEventByCode(state: RootState, code: string): EventRecord | undefined {
  const [ticket] = selectTable(state, ticketCollection).findBy("code", code);
  return selectEvents(state).find(
    ({ id, joinCode }) => id === ticket?.eventId || joinCode === code,
  );
}

interface EventCodeSheetProps {
  code: string;
  /** Called when the sheet gives way to the event's page. */
  onOpenEvent?: () => void;
}

function Invitation({
  code,
  event,
  refusal,
  onOpenEvent,
}: EventPreview & EventCodeSheetProps): ReactNode {
  const { openDrawer, closeDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const savedEvent = useRecord(eventCollection, event.id);
  const circle = useRecord(circleCollection, savedEvent?.circleId);
  const isAttending = useAppSelector((state) => savedEvent && selectIsAttending(state, savedEvent));
  const joinEvent = useJoinEvent(code);
  const takeTicket = useAsyncAction(() => joinEvent({ joinCircle: false }).then(openEvent));

  function openEvent(): void {
    closeDrawer();
    onOpenEvent?.();
    openPage("Event", { eventId: event.id });
  }

  const needsTicket = !refusal && !isAttending;
  return (
    <Column gutter gap="lg">
      <Column gap="sm">
        <EventDetails event={event} titleVariant="title" />
        <DetailLine icon={UserIcon} text={`Organized by ${event.organizerName}`} />
      </Column>
      <ExpandableText text={event.description} />
      <Notice message={refusal ?? takeTicket.errorMessage} />
      {needsTicket && (
        <Notice
          tone="neutral"
          icon={InfoIcon}
          message="Join the circle to get your ticket and swap cards with other guests. With a ticket alone, only the organizer sees your name."
        />
      )}
      <Column gap="sm">
        {!refusal && !circle?.sharesCard && (
          <Button
            icon={UsersIcon}
            label="Join event circle"
            onPress={() => openDrawer(<JoinCircleSheet code={code} onJoined={openEvent} />)}
          />
        )}
        {needsTicket ? (
          <Button
            variant="secondary"
            label={parseCode(code)?.kind === "ticket" ? "Claim ticket only" : "Get ticket only"}
            isLoading={takeTicket.isPending}
            onPress={() => takeTicket.run()}
          />
        ) : (
          <Button
            variant="secondary"
            label={savedEvent ? "Open event" : "OK"}
            onPress={savedEvent ? openEvent : closeDrawer}
          />
        )}
      </Column>
    </Column>
  );
}

/** Drawer content for a join code, or for a ticket code that is not mine to check in. */
export function EventCodeSheet(props: EventCodeSheetProps): ReactNode {
  const { code } = props;
  const savedEvent = useAppSelector((state) => {
    const event = selectEventByCode(state, code);
    return event && selectIsAttending(state, event) ? event : undefined;
  });
  const query = useRouteQuery(eventRoutes.previewEvent, savedEvent ? null : { code });

  if (savedEvent) return <Invitation {...props} event={savedEvent} refusal={null} />;
  if (isRefusal(query.error)) {
    const isExpired = query.error.code === CODE_EXPIRED;
    return (
      <ScanMessage
        icon={isExpired ? TimerOffIcon : TicketXIcon}
        tone="amber"
        title={isExpired ? "Code expired" : "Not a valid ticket"}
        message={
          isExpired ? "Check the code, or ask the organizer for a new one." : query.error.message
        }
      />
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  // A cached preview could belong to a code that has expired since.
  if (!query.data || !query.isFetchedAfterMount) return <SkeletonList rowCount={3} />;
  return <Invitation {...props} {...query.data} />;
}
