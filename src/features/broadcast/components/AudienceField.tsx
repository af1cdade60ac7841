import UserPlusIcon from "lucide-react-native/icons/user-plus";
import UsersRoundIcon from "lucide-react-native/icons/users-round";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { spacing } from "core/theme/theme";
import { useCircles } from "features/circles";
import { ContactPickerSheet } from "features/contacts";
import { Button } from "shared/components/Button";
import { Chip } from "shared/components/Chip";
import { Field } from "shared/components/Field";
import { Row } from "shared/components/Stack";
import { formatCount } from "shared/utils/format";
import { useContact } from "store/records/use-records";
import type { AudienceSelection } from "../hooks/use-audience";
import { toggleId } from "../toggle-id";
import { CirclePickerSheet } from "./CirclePickerSheet";

const MAX_NAMED_CONTACT_COUNT = 4;

interface AudienceFieldProps {
  selection: AudienceSelection;
  hint: string | undefined;
  error: string | undefined;
  onChange: (selection: AudienceSelection) => void;
}

function SelectedChip({ label, onRemove }: { label: string; onRemove: () => void }): ReactNode {
  return <Chip isSelected role="checkbox" icon={XIcon} label={label} onPress={onRemove} />;
}

function ContactChip({ id, onRemove }: { id: string; onRemove: () => void }): ReactNode {
  const contact = useContact(id);
  return contact && <SelectedChip label={contact.name} onRemove={onRemove} />;
}

export function AudienceField({ selection, hint, error, onChange }: AudienceFieldProps): ReactNode {
  const { openDrawer } = useDrawer();
  const { contactIds, circleIds, members } = selection;
  const circles = useCircles().filter(({ id }) => circleIds.includes(id));
  const updateSelection = (patch: Partial<AudienceSelection>): void =>
    onChange({ ...selection, ...patch });

  function pickContacts(): void {
    openDrawer(
      <ContactPickerSheet
        isMultiple
        title="Choose contacts"
        initialIds={contactIds}
        onPick={(contacts) => updateSelection({ contactIds: contacts.map(({ id }) => id) })}
      />,
    );
  }

  function pickCircles(): void {
    openDrawer(
      <CirclePickerSheet
        initialIds={circleIds}
        onPick={(pickedIds) => updateSelection({ circleIds: pickedIds })}
      />,
    );
  }

  return (
    <Field label="To" hint={hint} error={error}>
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          icon={UserPlusIcon}
          label="Contacts"
          onPress={pickContacts}
        />
        <Button
          fill
          variant="secondary"
          icon={UsersRoundIcon}
          label="Circles"
          onPress={pickCircles}
        />
      </Row>
      <Row wrap style={styles.chips}>
        {circles.map(({ id, name }) => (
          <SelectedChip
            key={id}
            label={name}
            onRemove={() => updateSelection({ circleIds: toggleId(circleIds, id) })}
          />
        ))}
        {contactIds.length > MAX_NAMED_CONTACT_COUNT ? (
          <SelectedChip
            label={formatCount(contactIds.length, "contact")}
            onRemove={() => updateSelection({ contactIds: [] })}
          />
        ) : (
          contactIds.map((id) => (
            <ContactChip
              key={id}
              id={id}
              onRemove={() => updateSelection({ contactIds: toggleId(contactIds, id) })}
            />
          ))
        )}
        {members.length > 0 && (
          <SelectedChip
            label={formatCount(members.length, "guest")}
            onRemove={() => updateSelection({ members: [] })}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: spacing.sm } });
