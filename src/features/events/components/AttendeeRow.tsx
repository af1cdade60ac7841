import type { EventRecord } from "@kithline/domain/events/event";
import { eventRoutes } from "@kithline/domain/events/routes";
import type { Card } from "@kithline/domain/profile/card";
import { shortenUrl } from "@kithline/domain/profile/social-links";
import LinkIcon from "lucide-react-native/icons/link";
import MailIcon from "lucide-react-native/icons/mail";
import PhoneIcon from "lucide-react-native/icons/phone";
import UserPlusIcon from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { useJoinedCircle } from "features/circles";
import { Badge } from "shared/components/Badge";
import { Button } from "shared/components/Button";
import { DetailLine } from "shared/components/DetailLine";
import { IconButton } from "shared/components/IconButton";
import { Notice } from "shared/components/Notice";
import { PersonRow } from "shared/components/PersonRow";
import { Sheet } from "shared/components/Sheet";
import { Text } from "shared/components/Text";
import { showErrorToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { formatHeadline } from "shared/utils/format";
import { selectContactForMember } from "store/records/selectors";
import { useUser } from "store/session/use-user";
import { callRouteAndPull } from "store/sync/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";

interface AttendeeProps {
  event: EventRecord;
  card: Card;
}

function useAddAttendee({ event, card }: AttendeeProps): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return () =>
    dispatch(callRouteAndPull(eventRoutes.exportAttendees, { id: event.id, userIds: [card.id] }));
}

function AttendeeSheet({ event, card }: AttendeeProps): ReactNode {
  const { closeDrawer } = useDrawer();
  const addAttendee = useAddAttendee({ event, card });
  const addition = useAsyncAction(() => addAttendee().then(closeDrawer));
  return (
    <Sheet title={card.name} description={formatHeadline(card)}>
      {card.bio ? <Text variant="small">{card.bio}</Text> : null}
      <DetailLine icon={MailIcon} text={card.email} />
      <DetailLine icon={PhoneIcon} text={card.phone} />
      {card.socialLinks?.map(({ url }) => (
        <DetailLine key={url} icon={LinkIcon} text={shortenUrl(url)} />
      ))}
      <Notice message={addition.errorMessage} />
      <Button
        label="Add to contacts"
        isLoading={addition.isPending}
        onPress={() => addition.run()}
      />
    </Sheet>
  );
}

export function AttendeeRow({ event, card }: AttendeeProps): ReactNode {
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const { id: userId } = useUser();
  const contact = useAppSelector((state) => selectContactForMember(state, card.id));
  const circle = useJoinedCircle(event.circleId);
  const addition = useAsyncAction(useAddAttendee({ event, card }), showErrorToast);

  if (card.id === userId) return <PersonRow person={card} trailing={<Badge label="You" />} />;
  if (contact) {
    const openContact = (): void => openPage("Contact", { contactId: contact.id });
    return (
      <PersonRow
        person={card}
        onPress={openContact}
        trailing={<Badge tone="accent" label="In contacts" />}
      />
    );
  }
  if (!circle) return <PersonRow person={card} />;
  return (
    <PersonRow
      person={card}
      onPress={() => openDrawer(<AttendeeSheet event={event} card={card} />)}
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
