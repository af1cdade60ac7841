import { type ReactNode, useState } from "react";
import { Button } from "shared/components/Button";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";

const MAX_UNFOLDED_LENGTH = 280;
const FOLDED_LINE_COUNT = 4;

/** A description or caption. A long one is folded, so that it cannot fill the screen. */
export function ExpandableText({ text }: { text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) return null;
  const isLong = text.length > MAX_UNFOLDED_LENGTH || text.split("\n").length > FOLDED_LINE_COUNT;
  const isFolded = isLong && !isExpanded;
  return (
    <Column>
      <Text
        variant="small"
        color="secondary"
        numberOfLines={isFolded ? FOLDED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isFolded && (
        <Column align="flex-start">
          <Button variant="link" label="Read more" onPress={() => setIsExpanded(true)} />
        </Column>
      )}
    </Column>
  );
}
