import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import { type ReactNode, useEffect, useState } from "react";
import { IconBadge } from "shared/components/IconBadge";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { KEYBOARDS, TextField } from "shared/components/TextField";
import { selectIsOnline } from "store/network/slice";
import { useAppSelector } from "store/use-store";
import { CardSummarySkeleton } from "./CardSummary";

const SLOW_CARD_TIMEOUT_MS = 1_200;

interface AwaitedCardProps {
  name: string;
  onChangeName: (name: string) => void;
}

/** Stands where the card will be: a skeleton at first, and a name field if it is slow to come. */
export function AwaitedCard({ name, onChangeName }: AwaitedCardProps): ReactNode {
  const isOnline = useAppSelector(selectIsOnline);
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_CARD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isOnline && !isSlow) return <CardSummarySkeleton />;
  return (
    <Column gap="md">
      <Row gap="md">
        <IconBadge icon={CloudOffIcon} tone="amber" size={56} />
        <Column fill>
          <Text variant="title" role="heading">
            Waiting for signal
          </Text>
          <Text variant="small" color="secondary">
            Add them now. Their card fills in when you're back online.
          </Text>
        </Column>
      </Row>
      <TextField
        label="Name (optional)"
        placeholder="So you know who this is"
        value={name}
        onChangeText={onChangeName}
        {...KEYBOARDS.name}
      />
    </Column>
  );
}
