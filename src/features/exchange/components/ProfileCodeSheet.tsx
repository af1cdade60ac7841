import { saveScan } from "@kithline/domain/exchange/commands";
import { createId } from "@kithline/domain/ids";
import { profileRoutes } from "@kithline/domain/profile/routes";
import MailIcon from "lucide-react-native/icons/mail";
import PhoneIcon from "lucide-react-native/icons/phone";
import TimerOffIcon from "lucide-react-native/icons/timer-off";
import UserIcon from "lucide-react-native/icons/user";
import UserPlusIcon from "lucide-react-native/icons/user-plus";
import { type ReactNode, useEffect, useState } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { isRefusal } from "shared/api/api-errors";
import { Button } from "shared/components/Button";
import { DetailLine } from "shared/components/DetailLine";
import { Notice } from "shared/components/Notice";
import { PersonRow } from "shared/components/PersonRow";
import { SkeletonList } from "shared/components/Skeleton";
import { Column } from "shared/components/Stack";
import { showToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { selectContactForMember } from "store/records/selectors";
import { useUser } from "store/session/use-user";
import { getServerNow, submitCommand } from "store/sync/thunks";
import { useRouteQuery } from "store/sync/use-route-query";
import { useAppDispatch, useAppSelector } from "store/use-store";
import { ScanMessage } from "./ScanMessage";

export function ProfileCodeSheet({ code: shareToken }: { code: string }): ReactNode {
  const user = useUser();
  const dispatch = useAppDispatch();
  const { closeDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const [scan] = useState(() => ({ id: createId(), shareToken, at: dispatch(getServerNow()) }));

  const cardQuery = useRouteQuery(profileRoutes.getCard, { shareToken });
  // A cached card could belong to a code that has expired since.
  const card = cardQuery.isFetchedAfterMount && cardQuery.isSuccess ? cardQuery.data : undefined;
  const isKnownMember = useAppSelector((state) =>
    Boolean(card && selectContactForMember(state, card.id)),
  );

  const save = useAsyncAction(async () => {
    const { outcome, contactId } = await dispatch(submitCommand(saveScan, scan, { context: card }));
    closeDrawer();
    if (!contactId) return;
    const openContact = (): void => openPage("Contact", { contactId });
    if (outcome === "existing") openContact();
    else
      showToast(card ? `${card.name} added.` : "Code saved.", {
        label: "View",
        onPress: openContact,
      });
  });

  const { run: runSave, hasStarted } = save;
  useEffect(() => {
    if (isKnownMember && !hasStarted) runSave();
  }, [hasStarted, isKnownMember, runSave]);

  if (shareToken === user.shareToken || card?.id === user.id) {
    return (
      <ScanMessage
        icon={UserIcon}
        tone="accent"
        title="That's you"
        message="This is your own code. Scan someone else's to add them."
      />
    );
  }
  if (!cardQuery.isFetching && isRefusal(cardQuery.error)) {
    return (
      <ScanMessage
        icon={TimerOffIcon}
        tone="amber"
        title="Code expired"
        message="Ask them to open My QR and scan their new code."
      />
    );
  }
  return (
    <Column gap="sm">
      {card ? <PersonRow person={card} hasDivider={false} /> : <SkeletonList rowCount={1} />}
      <Column gutter gap="md">
        <DetailLine icon={MailIcon} text={card?.email} />
        <DetailLine icon={PhoneIcon} text={card?.phone} />
        <Notice message={save.errorMessage} />
        <Button
          icon={UserPlusIcon}
          label="Add"
          isLoading={save.isPending}
          onPress={() => runSave()}
        />
      </Column>
    </Column>
  );
}
