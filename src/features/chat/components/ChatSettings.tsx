import { setUnreadEmail } from "@kithline/domain/chat/commands";
import { unreadEmailSettingCollection } from "@kithline/domain/chat/email-setting";
import MailIcon from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme/theme";
import { IconBadge } from "shared/components/IconBadge";
import { SectionHeading } from "shared/components/SectionHeading";
import { Column, Row } from "shared/components/Stack";
import { showErrorToast } from "shared/components/Toast";
import { Toggle } from "shared/components/Toggle";
import { useRecord } from "store/records/use-records";
import { useUser } from "store/session/use-user";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

export function ChatSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const user = useUser();
  const setting = useRecord(unreadEmailSettingCollection, user.id);
  if (!user.signInEmail) return null;

  function saveSetting(isEnabled: boolean): void {
    dispatch(submitCommand(setUnreadEmail, { isEnabled })).catch(showErrorToast);
  }

  return (
    <>
      <SectionHeading title="Messages" />
      <Row gutter gap="md" style={styles.row}>
        <IconBadge icon={MailIcon} tone="blue" size={36} />
        <Column fill>
          <Toggle
            label="Email me what I missed"
            description="At most once a day, and never with what a message says"
            value={setting?.isEnabled ?? true}
            onChange={saveSetting}
          />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
