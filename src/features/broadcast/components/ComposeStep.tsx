import { messageTextSchema } from "@kithline/domain/chat/routes";
import { joinNonEmpty } from "@kithline/domain/text";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactNode, useRef, useState } from "react";
import { Button } from "shared/components/Button";
import { Chip } from "shared/components/Chip";
import { ScrollPage } from "shared/components/ScrollPage";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { TextField } from "shared/components/TextField";
import { formatCount } from "shared/utils/format";
import type { Audience } from "../audience";
import { FIRST_NAME_PLACEHOLDER } from "../broadcast-text";
import { getRecipientLimitMessage } from "../deliveries";
import type { AudienceSelection } from "../hooks/use-audience";
import type { CircleMembers } from "../hooks/use-circle-members";
import { AudienceField } from "./AudienceField";
import { MissingMembersNotice } from "./MissingMembersNotice";

const textSchema = messageTextSchema.min(1, "Write a message.");

interface ComposeStepProps {
  selection: AudienceSelection;
  audience: Audience;
  circleMembers: CircleMembers;
  text: string;
  onSelectionChange: (selection: AudienceSelection) => void;
  onTextChange: (text: string) => void;
  onReview: () => void;
}

function formatAudience({ recipients, unreachable }: Audience): string {
  const unreachableText =
    unreachable.length > 0 && `${unreachable.length.toLocaleString()} can't be reached here`;
  return joinNonEmpty([formatCount(recipients.length, "recipient"), unreachableText], " · ");
}

export function ComposeStep({
  selection,
  audience,
  circleMembers,
  text,
  onSelectionChange,
  onTextChange,
  onReview,
}: ComposeStepProps): ReactNode {
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const cursorIndexRef = useRef<number>(undefined);
  const isAudienceEmpty = audience.recipients.length + audience.unreachable.length === 0;
  const textError = textSchema.safeParse(text).error?.issues[0]?.message;
  const hasEmptyCircles =
    isAudienceEmpty &&
    selection.circleIds.length > 0 &&
    !circleMembers.isLoading &&
    !circleMembers.hasFailed;
  const emptyHint = hasEmptyCircles
    ? "No recipients yet. Add people to the circle first."
    : undefined;
  const audienceError =
    hasSubmitted && isAudienceEmpty
      ? "Choose at least one person."
      : getRecipientLimitMessage(audience.recipients.length);

  function insertPlaceholder(): void {
    const index = cursorIndexRef.current ?? text.length;
    onTextChange(text.slice(0, index) + FIRST_NAME_PLACEHOLDER + text.slice(index));
  }

  function submitStep(): void {
    setHasSubmitted(true);
    if (!isAudienceEmpty && !textError) onReview();
  }

  return (
    <ScrollPage title="Broadcast" footer={<Button label="Review" onPress={submitStep} />}>
      <Column gutter gap="lg">
        <Text variant="small" color="secondary">
          Everyone gets their own direct message, and nobody sees who else got it.
        </Text>
        <AudienceField
          selection={selection}
          hint={isAudienceEmpty ? emptyHint : formatAudience(audience)}
          error={audienceError}
          onChange={onSelectionChange}
        />
        <MissingMembersNotice circleMembers={circleMembers} />
        <Column gap="xs">
          <TextField
            multiline
            label="Message"
            value={text}
            error={hasSubmitted ? textError : undefined}
            onChangeText={onTextChange}
            onSelectionChange={({ nativeEvent }) => {
              cursorIndexRef.current = nativeEvent.selection.end;
            }}
          />
          <Row>
            <Chip icon={PlusIcon} label="Their first name" onPress={insertPlaceholder} />
          </Row>
        </Column>
      </Column>
    </ScrollPage>
  );
}
