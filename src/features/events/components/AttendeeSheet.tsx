import type { Card } from "@kithline/domain/profile/card";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { CardSummary } from "features/exchange";
import { Button } from "shared/components/Button";
import { ExpandableText } from "shared/components/ExpandableText";
import { Notice } from "shared/components/Notice";
import { Column } from "shared/components/Stack";
import { useAsyncAction } from "shared/hooks/use-async-action";

interface AttendeeSheetProps {
  card: Card;
  onAdd: () => Promise<unknown>;
}

export function AttendeeSheet({ card, onAdd }: AttendeeSheetProps): ReactNode {
  const { closeDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const addition = useAsyncAction(() => onAdd().then(closeDrawer));

  function openConversation(): void {
    closeDrawer();
    openPage("Conversation", { memberId: card.id });
  }

  return (
    <Column gutter gap="md">
      <CardSummary card={card} />
      <ExpandableText text={card.bio ?? ""} />
      <Notice message={addition.errorMessage} />
      <Button
        label="Add to contacts"
        isLoading={addition.isPending}
        onPress={() => addition.run()}
      />
      <Button variant="secondary" label="Message" onPress={openConversation} />
    </Column>
  );
}
