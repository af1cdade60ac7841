import { eventRoutes } from "@kithline/domain/events/routes";
import UsersIcon from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { Avatar } from "shared/components/Avatar";
import { IconBadge } from "shared/components/IconBadge";
import { Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { selectSavedList } from "store/saved-lists/slice";
import { useRouteQuery } from "store/sync/use-route-query";
import { useAppSelector } from "store/use-store";
import { describeAttendeeCount } from "../event-display";
import { useAttendees } from "../hooks/use-attendees";

const AVATAR_COUNT = 3;
// Every guest opens their ticket at the door, so a large event's list is fetched only on request.
const MAX_PREFETCHED_COUNT = 200;

/** It also saves a short attendee list, for a venue with no signal. */
export function AttendeeSummary({ eventId }: { eventId: string }): ReactNode {
  const { data } = useRouteQuery(eventRoutes.listAttendees, { id: eventId, limit: AVATAR_COUNT });
  const savedList = useAppSelector((state) =>
    selectSavedList(state, { kind: "attendees", id: eventId }),
  );
  // One save is enough. Following the list would download it again as each guest joins.
  const [savedListAtMount] = useState(savedList);
  const isShortList = data !== undefined && data.totalCount <= MAX_PREFETCHED_COUNT;
  const attendees = useAttendees(eventId, isShortList && savedList === savedListAtMount);
  const cards = data?.items ?? attendees.items ?? [];
  const totalCount = data?.totalCount ?? (attendees.hasMore ? undefined : cards.length);
  return (
    <Row gap="md">
      <Row gap="xs">
        {totalCount ? (
          cards
            .slice(0, AVATAR_COUNT)
            .map((card) => <Avatar key={card.id} person={card} size={32} />)
        ) : (
          <IconBadge icon={UsersIcon} size={32} />
        )}
      </Row>
      <Text variant="small" color="secondary">
        {totalCount ? describeAttendeeCount(totalCount) : "Guests swap cards in the event circle"}
      </Text>
    </Row>
  );
}
