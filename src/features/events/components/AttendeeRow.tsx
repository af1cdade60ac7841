import { hasAllCardValues } from "@kithline/domain/contacts/linking";
import type { EventRecord } from "@kithline/domain/events/event";
import { eventRoutes } from "@kithline/domain/events/routes";
import type { Card } from "@kithline/domain/profile/card";
import UserPlusIcon from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { useJoinedCircle } from "features/circles";
import { Badge } from "shared/components/Badge";
import { Button } from "shared/components/Button";
import { IconButton } from "shared/components/IconButton";
import { PersonRow } from "shared/components/PersonRow";
import { showErrorToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { selectContactForMember } from "store/records/selectors";
import { useUser } from "store/session/use-user";
import { callRouteAndPull } from "store/sync/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";
import { AttendeeSheet } from "./AttendeeSheet";

interface AttendeeRowProps {
  event: EventRecord;
  card: Card;
}

export function AttendeeRow({ event, card }: AttendeeRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const { id: userId } = useUser();
  const contact = useAppSelector((state) => selectContactForMember(state, card.id));
  const circle = useJoinedCircle(event.circleId);
  const addAttendee = (): Promise<unknown> =>
    dispatch(callRouteAndPull(eventRoutes.exportAttendees, { id: event.id, userIds: [card.id] }));
  const addition = useAsyncAction(addAttendee, showErrorToast);

  if (card.id === userId) return <PersonRow person={card} trailing={<Badge label="You" />} />;
  if (contact) {
    const canUpdate = circle && !hasAllCardValues(contact, card);
    return (
      <PersonRow
        person={card}
        onPress={() => openPage("Contact", { contactId: contact.id })}
        trailing={!canUpdate && <Badge tone="accent" label="In contacts" />}
        actions={
          canUpdate && (
            <Button
              variant="secondary"
              size="small"
              label="Update"
              aria-label={`Update ${card.name} from their card`}
              isLoading={addition.isPending}
              onPress={() => addition.run()}
            />
          )
        }
      />
    );
  }
  if (!circle) return <PersonRow person={card} />;
  return (
    <PersonRow
      person={card}
      onPress={() => openDrawer(<AttendeeSheet card={card} onAdd={addAttendee} />)}
      actions={
        <IconButton
          icon={UserPlusIcon}
          label={`Add ${card.name}`}
          disabled={addition.isPending}
          onPress={() => addition.run()}
        />
      }
    />
  );
}
