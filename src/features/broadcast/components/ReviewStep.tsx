import type { Card } from "@kithline/domain/profile/card";
import type { ReactNode } from "react";
import { TextBubble } from "features/chat";
import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { Page } from "shared/components/Page";
import { Panel } from "shared/components/Panel";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { formatCount, getFirstName } from "shared/utils/format";
import { selectIsOnline } from "store/network/slice";
import { useUser } from "store/session/use-user";
import { useAppDispatch, useAppSelector } from "store/use-store";
import type { Audience } from "../audience";
import { hasNamePlaceholder, personalizeText } from "../broadcast-text";
import { type Delivery, getRecipientLimitMessage, sendBroadcast } from "../deliveries";
import type { CircleMembers } from "../hooks/use-circle-members";
import { useUnreachableSection } from "../hooks/use-unreachable-section";
import { MissingMembersNotice } from "./MissingMembersNotice";
import { PeopleSections } from "./PeopleSections";

interface ReviewStepProps {
  audience: Audience;
  circleMembers: CircleMembers;
  excludedIds: readonly string[];
  text: string;
  onToggleRecipient: (memberId: string) => void;
  onQueued: (deliveries: Delivery[]) => void;
}

function MessagePreview({ recipient, text }: { recipient: Card; text: string }): ReactNode {
  return (
    <Panel>
      <Text variant="small" weight="medium" color="secondary">
        {`Preview for ${getFirstName(recipient.name)}`}
      </Text>
      <Column align="flex-end">
        <TextBubble isMine text={personalizeText(text.trim(), recipient.name)} />
      </Column>
    </Panel>
  );
}

export function ReviewStep({
  audience,
  circleMembers,
  excludedIds,
  text,
  onToggleRecipient,
  onQueued,
}: ReviewStepProps): ReactNode {
  const dispatch = useAppDispatch();
  const userId = useUser().id;
  const isOnline = useAppSelector(selectIsOnline);
  const unreachableSection = useUnreachableSection(audience.unreachable, text);
  const isPersonalized = hasNamePlaceholder(text);
  const recipientRows = audience.recipients.map((person) => ({
    person,
    // The name may be the sender's private label, so each greeting is shown before it is sent.
    ...(isPersonalized && { subtitle: `Greeted as “${getFirstName(person.name)}”` }),
    isSelected: !excludedIds.includes(person.id),
    onPress: () => onToggleRecipient(person.id),
  }));
  const recipients = recipientRows.flatMap((row) => (row.isSelected ? row.person : []));
  const limitMessage = getRecipientLimitMessage(recipients.length);
  const isAwaitingMembers = isOnline && circleMembers.isLoading;
  const sending = useAsyncAction(async () => {
    onQueued(await dispatch(sendBroadcast(userId, recipients, text)));
  });

  return (
    <Page
      title="Review"
      footer={
        <>
          <Notice message={limitMessage ?? sending.errorMessage} />
          <Button
            label={`Send to ${formatCount(recipients.length, "person", "people")}`}
            disabled={recipients.length === 0 || limitMessage !== undefined || isAwaitingMembers}
            isLoading={sending.isPending}
            onPress={() => sending.run()}
          />
        </>
      }
    >
      <PeopleSections
        header={
          <Column gutter gap="md">
            <MissingMembersNotice circleMembers={circleMembers} />
            {recipients[0] && <MessagePreview recipient={recipients[0]} text={text} />}
          </Column>
        }
        sections={[{ title: "Recipients", rows: recipientRows }, unreachableSection]}
      />
    </Page>
  );
}
