import UserIcon from "lucide-react-native/icons/user";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { Field } from "shared/components/Field";
import { IconButton } from "shared/components/IconButton";
import { Panel } from "shared/components/Panel";
import { PersonRow } from "shared/components/PersonRow";
import { useContact } from "store/records/use-records";
import { ContactPickerSheet } from "./ContactPickerSheet";

interface IntroducerFieldProps {
  /** The contact who was introduced, if already saved. */
  contactId: string | undefined;
  introducerId: string | null;
  onChange: (introducerId: string | null) => void;
}

export function IntroducerField({
  contactId,
  introducerId,
  onChange,
}: IntroducerFieldProps): ReactNode {
  const { openDrawer } = useDrawer();
  const introducer = useContact(introducerId);

  function openPicker(): void {
    Keyboard.dismiss();
    openDrawer(
      <ContactPickerSheet
        title="Who introduced you?"
        filter={(contact) => contact.id !== contactId}
        onPick={([contact]) => onChange(contact?.id ?? null)}
      />,
    );
  }

  return (
    <Field label="Introduced by">
      {introducer ? (
        <Panel isPadded={false}>
          <PersonRow
            person={introducer}
            hasDivider={false}
            onPress={openPicker}
            actions={
              <IconButton
                variant="plain"
                icon={XIcon}
                label={`Remove ${introducer.name}`}
                onPress={() => onChange(null)}
              />
            }
          />
        </Panel>
      ) : (
        <Button variant="secondary" icon={UserIcon} label="Choose a contact" onPress={openPicker} />
      )}
    </Field>
  );
}
