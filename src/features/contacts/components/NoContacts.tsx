import ScanLineIcon from "lucide-react-native/icons/scan-line";
import UserPlusIcon from "lucide-react-native/icons/user-plus";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { useAppSelector } from "store/use-store";
import { selectDeletedContacts } from "../deleted-contacts";
import { AddContactSheet } from "./AddContactSheet";

export function NoContacts(): ReactNode {
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const hasDeletedContacts = useAppSelector(selectDeletedContacts).length > 0;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View>
        <EmptyState
          icon={UsersIcon}
          title="No contacts yet"
          message="Scan a code or add someone yourself, and keep the day and place you met."
        >
          <Button
            variant="secondary"
            icon={UserPlusIcon}
            label="Add"
            onPress={() => openDrawer(<AddContactSheet />)}
          />
          <Button icon={ScanLineIcon} label="Scan" onPress={() => openPage("Scanner")} />
        </EmptyState>
      </View>
      <Button variant="link" label="Import contacts" onPress={() => openPage("Import")} />
      {hasDeletedContacts && (
        <Button
          variant="link"
          label="Recently deleted"
          onPress={() => openPage("DeletedContacts")}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: "center" } });
