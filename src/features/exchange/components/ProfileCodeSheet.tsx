import type { ContactDraft } from "@kithline/domain/formats/contact-draft";
import TimerOffIcon from "lucide-react-native/icons/timer-off";
import UserIcon from "lucide-react-native/icons/user";
import { type ReactNode, useState } from "react";
import type { CodeSheetProps } from "core/features/feature";
import { isRefusal } from "shared/api/api-errors";
import { useUser } from "store/session/use-user";
import { useCardQuery } from "../hooks/use-card-query";
import { useMeetingForm } from "../hooks/use-meeting-form";
import { useNewScan } from "../hooks/use-new-scan";
import { DetailsPreview } from "./DetailsPreview";
import { MemberPreview } from "./MemberPreview";
import { ScanMessage } from "./ScanMessage";

interface ProfileCodeSheetProps extends CodeSheetProps {
  /** The details that an offline card carries beside its link. */
  offlineCard?: ContactDraft;
}

export function ProfileCodeSheet({
  code: shareToken,
  isScanned,
  offlineCard,
}: ProfileCodeSheetProps): ReactNode {
  const user = useUser();
  const scan = useNewScan();
  const meeting = useMeetingForm(scan.at);
  const [name, setName] = useState(offlineCard?.name ?? "");

  const cardQuery = useCardQuery(shareToken);
  const card = cardQuery.isSuccess ? cardQuery.data : undefined;
  // Latched, because a refetch clears the error and would unmount the form below.
  const [isExpired, setIsExpired] = useState(false);
  if (!isExpired && !cardQuery.isFetching && isRefusal(cardQuery.error)) setIsExpired(true);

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
  if (!isExpired) {
    return (
      <MemberPreview
        {...{ scan, meeting, shareToken, isScanned, card, offlineCard, name }}
        onChangeName={setName}
      />
    );
  }
  if (name !== "" || meeting.hasChanges) {
    return (
      <DetailsPreview
        title="Code expired"
        description="Their live card is out of reach, but you can keep what you have."
        scan={scan}
        meeting={meeting}
        details={{ ...offlineCard, name }}
      />
    );
  }
  return (
    <ScanMessage
      icon={TimerOffIcon}
      tone="amber"
      title="Code expired"
      message="Ask them to open My QR and scan their new code."
    />
  );
}
