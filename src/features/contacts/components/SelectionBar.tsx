import type { Contact } from "@kithline/domain/contacts/contact";
import { areDifferentMembers } from "@kithline/domain/contacts/duplicates";
import { useIsFocused } from "@react-navigation/native";
import MergeIcon from "lucide-react-native/icons/merge";
import XIcon from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { Slot } from "core/features/Slot";
import { Button } from "shared/components/Button";
import { IconButton } from "shared/components/IconButton";
import { MenuItem } from "shared/components/MenuItem";
import { PageFooter } from "shared/components/Page";
import { Sheet } from "shared/components/Sheet";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { describeContacts } from "../hooks/use-contact-deletion";
import { DeleteMenuItem } from "./DeleteMenuItem";
import { MergeSheet } from "./MergeSheet";

interface SelectionProps {
  contacts: readonly Contact[];
  onEnd: () => void;
}

function SelectionMenu({ contacts, onEnd }: SelectionProps): ReactNode {
  const { openDrawer } = useDrawer();
  const [first, second] = contacts;
  return (
    <Sheet isList title={describeContacts(contacts)}>
      {first && second && contacts.length === 2 && !areDifferentMembers(first, second) && (
        <MenuItem
          icon={MergeIcon}
          label="Merge"
          onPress={() => openDrawer(<MergeSheet contacts={[first, second]} onMerged={onEnd} />)}
        />
      )}
      <Slot name="contactGroupMenu" contacts={contacts} />
      <DeleteMenuItem contacts={contacts} onDeleted={onEnd} />
    </Sheet>
  );
}

export function SelectionBar({ contacts, onEnd }: SelectionProps): ReactNode {
  const { openDrawer } = useDrawer();
  const isFocused = useIsFocused();

  const endSelection = useEffectEvent(onEnd);
  useEffect(() => {
    if (Platform.OS !== "android" || !isFocused) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      endSelection();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);

  return (
    <PageFooter>
      <Row gap="md">
        <IconButton icon={XIcon} label="Cancel selection" onPress={onEnd} />
        <Column fill>
          <Text weight="semibold" role="status">
            {`${contacts.length.toLocaleString()} selected`}
          </Text>
        </Column>
        <Button
          size="small"
          label="Actions"
          disabled={contacts.length === 0}
          onPress={() => openDrawer(<SelectionMenu contacts={contacts} onEnd={onEnd} />)}
        />
      </Row>
    </PageFooter>
  );
}
