import { setUnreadEmail } from "@kithline/domain/chat/commands";
import { unreadEmailSettingCollection } from "@kithline/domain/chat/email-setting";
import type { ReactNode } from "react";
import { SectionHeading } from "shared/components/SectionHeading";
import { Column } from "shared/components/Stack";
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
      <Column gutter>
        <Toggle
          label="Email me what I missed"
          description="Unread messages and invitations, at most once a day and never with their text."
          value={setting?.isEnabled ?? true}
          onChange={saveSetting}
        />
      </Column>
    </>
  );
}
