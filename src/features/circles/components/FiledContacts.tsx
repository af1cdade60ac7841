import type { Circle } from "@kithline/domain/circles/circle";
import { fileContacts, unfileContacts } from "@kithline/domain/circles/commands";
import type { Contact } from "@kithline/domain/contacts/contact";
import EyeOffIcon from "lucide-react-native/icons/eye-off";
import FolderIcon from "lucide-react-native/icons/folder";
import UserPlusIcon from "lucide-react-native/icons/user-plus";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { spacing } from "core/theme/theme";
import { ContactPickerSheet } from "features/contacts";
import { DetailLine } from "shared/components/DetailLine";
import { EmptyState } from "shared/components/EmptyState";
import { List } from "shared/components/List";
import { PersonRow } from "shared/components/PersonRow";
import { Column } from "shared/components/Stack";
import { showErrorToast, showToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { submitCommand, submitCommands } from "store/sync/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";
import { buildFilingCalls, selectFiledContactsByCircleId } from "../filing";
import { RowIconButton } from "./RowIconButton";
import type { SectionProps } from "./section-props";
import { SectionAction } from "./SectionAction";

export function FileContactsButton({ circle }: { circle: Circle }): ReactNode {
  const dispatch = useAppDispatch();
  const { openDrawer } = useDrawer();
  const filing = useAsyncAction(
    (contacts: Contact[]) => dispatch(submitCommands(buildFilingCalls(circle, contacts, true))),
    showErrorToast,
  );
  const picker = (
    <ContactPickerSheet
      isMultiple
      title={`Add to ${circle.name}`}
      filter={(contact) => !contact.circleIds.includes(circle.id)}
      onPick={filing.run}
    />
  );
  return <SectionAction icon={UserPlusIcon} label="Add" onPress={() => openDrawer(picker)} />;
}

function FiledContactRow({ circle, contact }: { circle: Circle; contact: Contact }): ReactNode {
  const dispatch = useAppDispatch();
  const { openPage } = useAppNavigation();
  const removal = useAsyncAction(async () => {
    const input = { id: circle.id, contactIds: [contact.id] };
    await dispatch(submitCommand(unfileContacts, input));
    showToast(`${contact.name} is no longer filed here.`, {
      label: "Undo",
      onPress: () => dispatch(submitCommand(fileContacts, input)),
    });
  }, showErrorToast);

  return (
    <PersonRow
      person={contact}
      actions={
        <RowIconButton
          icon={XIcon}
          label={`Remove ${contact.name} from ${circle.name}`}
          onPress={() => removal.run()}
        />
      }
      onPress={() => openPage("Contact", { contactId: contact.id })}
    />
  );
}

export function FiledContacts({ circle, header }: SectionProps): ReactNode {
  const contacts = useAppSelector((state) => selectFiledContactsByCircleId(state).get(circle.id));
  const introduction = contacts ? (
    <Column gutter style={styles.note}>
      <DetailLine icon={EyeOffIcon} text="Only you see who you file here." />
    </Column>
  ) : (
    <EmptyState
      icon={FolderIcon}
      title="Nobody filed yet"
      message="Add any of your contacts, with or without an account. Only you see them here, and nobody is invited."
    />
  );
  return (
    <List
      data={contacts ?? []}
      keyExtractor={(contact) => contact.id}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {header}
          {introduction}
        </>
      }
      renderItem={({ item }) => <FiledContactRow circle={circle} contact={item} />}
    />
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: spacing.sm } });
