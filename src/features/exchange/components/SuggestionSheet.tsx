import type { Suggestion } from "@kithline/domain/exchange/suggestion";
import GlobeIcon from "lucide-react-native/icons/globe";
import MessageIcon from "lucide-react-native/icons/message-square";
import RepeatIcon from "lucide-react-native/icons/repeat-2";
import UserPlusIcon from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { DetailLine } from "shared/components/DetailLine";
import { Notice } from "shared/components/Notice";
import { Column } from "shared/components/Stack";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useSheetDiscardGuard } from "shared/hooks/use-discard-guard";
import { useNow } from "shared/hooks/use-now";
import { formatTimeAgo } from "shared/utils/dates";
import { useSuggestionForm } from "../hooks/use-suggestion-form";
import { CardSummary } from "./CardSummary";
import { MeetingFields } from "./MeetingFields";
import { SamePersonQuestion } from "./SamePersonQuestion";

export function SuggestionSheet({ suggestion }: { suggestion: Suggestion }): ReactNode {
  const { memberId, details, message, metAt } = suggestion;
  const { closeDrawer } = useDrawer();
  const timeAgo = formatTimeAgo(metAt, useNow());
  const { meeting, samePerson, addContact } = useSuggestionForm(suggestion);
  const add = useAsyncAction(() => addContact().then(closeDrawer));
  useSheetDiscardGuard(meeting.hasChanges);

  return (
    <Column gutter gap="md">
      <Column>
        <Column gap="md">
          <CardSummary card={details} />
          <DetailLine icon={MessageIcon} text={message} />
          <DetailLine
            icon={memberId ? RepeatIcon : GlobeIcon}
            text={`${memberId ? "Scanned your code" : "Sent from your web link"} ${timeAgo}`}
          />
        </Column>
        <SamePersonQuestion choice={samePerson} />
        <MeetingFields form={meeting} />
      </Column>
      <DrawerFooter>
        <Notice message={add.errorMessage} />
        <Button
          icon={UserPlusIcon}
          label="Add"
          isLoading={add.isPending}
          onPress={() => add.run()}
        />
      </DrawerFooter>
    </Column>
  );
}
