import { type Circle, isContactMember } from "@kithline/domain/circles/circle";
import { inviteContacts } from "@kithline/domain/circles/commands";
import type { Contact } from "@kithline/domain/contacts/contact";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import UserPlusIcon from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import type { PageProps } from "core/navigation/routes";
import { ContactPickerSheet } from "features/contacts";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { ScrollPage } from "shared/components/ScrollPage";
import { showErrorToast, showToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { formatCount } from "shared/utils/format";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { InviteLink } from "../components/InviteLink";
import { MissingCircle } from "../components/MissingCircle";
import { useJoinedCircle } from "../hooks/use-joined-circle";

function InviteContactsButton({ circle }: { circle: Circle }): ReactNode {
  const dispatch = useAppDispatch();
  const { openDrawer } = useDrawer();
  const invite = useAsyncAction(async (contacts: Contact[]) => {
    const contactIds = contacts.map((contact) => contact.id);
    await dispatch(submitCommand(inviteContacts, { id: circle.id, contactIds }));
    showToast(`${formatCount(contacts.length, "invitation")} on the way.`);
  }, showErrorToast);

  const picker = (
    <ContactPickerSheet
      isMultiple
      title="Contacts on Kithline"
      confirmLabel="Send invitations"
      filter={(contact) => contact.linkedUserId !== null && !isContactMember(contact, circle)}
      onPick={invite.run}
    />
  );
  return (
    <Button icon={UserPlusIcon} label="Invite from contacts" onPress={() => openDrawer(picker)} />
  );
}

export function InviteToCirclePage({ route }: PageProps<"InviteToCircle">): ReactNode {
  const circle = useJoinedCircle(route.params.circleId);
  if (!circle) return <MissingCircle />;
  return (
    <ScrollPage title="Invite" footer={<InviteContactsButton circle={circle} />}>
      {circle.inviteCode ? (
        <InviteLink circle={circle} inviteCode={circle.inviteCode} />
      ) : (
        <EmptyState
          icon={CloudOffIcon}
          title="No link yet"
          message="This circle is saved on your device. Its QR code and link appear as soon as you're online."
        />
      )}
    </ScrollPage>
  );
}
