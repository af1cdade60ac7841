import MapPinIcon from "lucide-react-native/icons/map-pin";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { layout, spacing } from "core/theme/theme";
import { PlaceField } from "features/places";
import { DetailLine } from "shared/components/DetailLine";
import { FollowUpChips } from "shared/components/FollowUpChips";
import { Column } from "shared/components/Stack";
import { TextField } from "shared/components/TextField";
import type { MeetingForm } from "../hooks/use-meeting-form";

export function MeetingFields({ form }: { form: MeetingForm }): ReactNode {
  const [isEditingPlace, setIsEditingPlace] = useState(false);

  function editPlace(): void {
    form.markTouched();
    setIsEditingPlace(true);
  }

  return (
    <Column gap="xs" style={isEditingPlace && styles.editingPlace}>
      {isEditingPlace ? (
        <PlaceField
          autoFocus
          selectTextOnFocus
          label="Where you met"
          value={form.place}
          onChangeText={form.setPlace}
        />
      ) : (
        <DetailLine
          icon={MapPinIcon}
          text={form.place ? `Met at ${form.place}` : "Where did you meet?"}
          action={{ label: form.place ? "Change" : "Set place", onPress: editPlace }}
        />
      )}
      <TextField
        isLabelHidden
        multiline
        label="Note"
        placeholder="What did you talk about?"
        value={form.note}
        style={form.note === "" && styles.emptyNote}
        onFocus={form.markTouched}
        onChangeText={form.setNote}
      />
      {!form.hasSavedFollowUp && (
        <Column style={styles.followUp}>
          <FollowUpChips value={form.followUpDays} onChange={form.setFollowUpDays} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  editingPlace: { gap: spacing.md, marginTop: spacing.md },
  followUp: { marginTop: spacing.sm },
  emptyNote: { minHeight: 0, height: layout.controlHeight - 2 },
});
