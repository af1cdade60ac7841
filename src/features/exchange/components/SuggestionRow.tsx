import { dismissSuggestion } from "@kithline/domain/exchange/commands";
import type { Suggestion } from "@kithline/domain/exchange/suggestion";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { spacing } from "core/theme/theme";
import { Button } from "shared/components/Button";
import { IconButton } from "shared/components/IconButton";
import { PersonRow } from "shared/components/PersonRow";
import { showErrorToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useConfirm } from "shared/hooks/use-confirm";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { useSuggestionForm } from "../hooks/use-suggestion-form";
import { SuggestionSheet } from "./SuggestionSheet";

// Below this, the avatar and both buttons leave too little room for the name.
const MIN_AVATAR_WINDOW_WIDTH = 360;

export function SuggestionRow({ suggestion }: { suggestion: Suggestion }): ReactNode {
  const { id, memberId, details } = suggestion;
  const dispatch = useAppDispatch();
  const isNarrow = useWindowDimensions().width < MIN_AVATAR_WINDOW_WIDTH;
  const confirm = useConfirm();
  const { openDrawer } = useDrawer();
  const { samePerson, addContact } = useSuggestionForm(suggestion);
  const add = useAsyncAction(addContact, showErrorToast);
  const openPreview = (): void => openDrawer(<SuggestionSheet suggestion={suggestion} />);

  function confirmDismiss(): void {
    confirm({
      title: `Dismiss ${details.name}?`,
      message: "Their details won't be saved, and they won't be told.",
      confirmLabel: "Dismiss",
      onConfirm: () => dispatch(submitCommand(dismissSuggestion, { id })),
    });
  }

  const actions = (
    <>
      <Button
        variant="secondary"
        size="small"
        label="Add"
        aria-label={`Add ${details.name}`}
        disabled={add.isPending}
        // A possible duplicate needs the preview's question first.
        onPress={samePerson.match ? openPreview : () => add.run()}
      />
      <IconButton
        variant="plain"
        icon={XIcon}
        label={`Dismiss ${details.name}`}
        style={styles.dismiss}
        onPress={confirmDismiss}
      />
    </>
  );
  return (
    <PersonRow
      person={details}
      {...(isNarrow && { leading: null })}
      subtitle={memberId ? "Shared their card" : "Sent their details"}
      actions={actions}
      hasDivider={false}
      onPress={openPreview}
    />
  );
}

const styles = StyleSheet.create({ dismiss: { marginRight: -spacing.md } });
