import { saveScan } from "@kithline/domain/exchange/commands";
import type { ContactDraft } from "@kithline/domain/formats/contact-draft";
import type { Card } from "@kithline/domain/profile/card";
import RepeatIcon from "lucide-react-native/icons/repeat-2";
import UserCheckIcon from "lucide-react-native/icons/user-check";
import UserPlusIcon from "lucide-react-native/icons/user-plus";
import { type ReactNode, useEffect } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { Column } from "shared/components/Stack";
import { Toggle } from "shared/components/Toggle";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useSheetDiscardGuard } from "shared/hooks/use-discard-guard";
import type { Preference } from "store/preferences/slice";
import { usePreference } from "store/preferences/use-preference";
import { selectContactForMember } from "store/records/selectors";
import { buildCommandCall } from "store/sync/command-call";
import { useAppSelector } from "store/use-store";
import type { MeetingForm } from "../hooks/use-meeting-form";
import type { ScanIdentity } from "../hooks/use-new-scan";
import { useSamePerson } from "../hooks/use-same-person";
import { useSavedToast } from "../hooks/use-saved-toast";
import { useWaitingScans } from "../hooks/use-unsent-scans";
import { AwaitedCard } from "./AwaitedCard";
import { CardSummary } from "./CardSummary";
import { MeetingFields } from "./MeetingFields";
import { SamePersonQuestion } from "./SamePersonQuestion";

const SHARE_BACK_PREFERENCE: Preference<boolean> = { key: "shareBack", defaultValue: false };

interface MemberPreviewProps {
  scan: ScanIdentity;
  meeting: MeetingForm;
  shareToken: string;
  isScanned: boolean;
  /** `undefined` until the server sends it. */
  card: Card | undefined;
  offlineCard: ContactDraft | undefined;
  /** Labels the contact until the card arrives. */
  name: string;
  onChangeName: (name: string) => void;
}

export function MemberPreview({
  scan,
  meeting,
  shareToken,
  isScanned,
  card,
  offlineCard,
  name,
  onChangeName,
}: MemberPreviewProps): ReactNode {
  const { closeDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const showSavedToast = useSavedToast();
  const [isSharingBack, setIsSharingBack] = usePreference(SHARE_BACK_PREFERENCE);
  const waitingScan = useWaitingScans().find((entry) => entry.input.shareToken === shareToken);
  const savedContactId = useAppSelector((state) => {
    const contact = card && selectContactForMember(state, card.id);
    return contact?.originEntryId === scan.id ? undefined : contact?.id;
  });
  const isRescan = savedContactId !== undefined;
  const candidate = card && !isRescan ? { ...card, linkedUserId: card.id } : null;
  const samePerson = useSamePerson(candidate, scan.id);

  const save = useAsyncAction(async (shareBack: boolean) => {
    const contactId =
      samePerson.confirmedContactId ?? waitingScan?.input.contactId ?? scan.contactId;
    const placeholder = !card && { name, offlineDetails: offlineCard };
    const input = { ...scan, ...placeholder, shareToken, shareBack };
    const result = await meeting.submit(contactId, (options) =>
      buildCommandCall(saveScan, { ...input, ...options }, { context: card }),
    );
    closeDrawer();
    if (isRescan && result.contactId) openPage("Contact", { contactId: result.contactId });
    else showSavedToast(result, (card ?? offlineCard)?.name);
  });
  useSheetDiscardGuard(meeting.hasChanges || (!card && !offlineCard && name !== ""));

  // A rescan skips the preview unless the member has started on it. Nobody confirms the switch
  // in that case, so it shares nothing. Opening a link is no meeting, so it never skips.
  const isPreviewSkipped = isScanned && isRescan && !meeting.isTouched;
  const { run: runSave, hasStarted } = save;
  useEffect(() => {
    if (isPreviewSkipped && !hasStarted) runSave(false);
  }, [hasStarted, isPreviewSkipped, runSave]);

  function changeShareBack(isEnabled: boolean): void {
    meeting.markTouched();
    setIsSharingBack(isEnabled);
  }

  function openContact(contactId: string): void {
    closeDrawer();
    openPage("Contact", { contactId });
  }

  const shownCard = card ?? offlineCard;
  return (
    <Column gutter gap="sm">
      {isRescan && (
        <Notice
          tone="accent"
          icon={UserCheckIcon}
          message="Already in your contacts"
          action={
            meeting.hasChanges
              ? undefined
              : { label: "Open", onPress: () => openContact(savedContactId) }
          }
        />
      )}
      <Column>
        {shownCard ? (
          <CardSummary card={shownCard} />
        ) : (
          <AwaitedCard name={name} onChangeName={onChangeName} />
        )}
        <SamePersonQuestion choice={samePerson} />
        <MeetingFields form={meeting} />
      </Column>
      {/* A `DrawerFooter` needs a second layout pass, which would delay every scan. */}
      <Toggle
        icon={RepeatIcon}
        label="Share my card back"
        value={isSharingBack}
        onChange={changeShareBack}
      />
      <Notice message={save.errorMessage} />
      <Button
        icon={isRescan ? UserCheckIcon : UserPlusIcon}
        label={isRescan ? "Save to timeline" : "Add"}
        isLoading={save.isPending}
        onPress={() => runSave(isSharingBack)}
      />
    </Column>
  );
}
