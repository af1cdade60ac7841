import { messageTextSchema } from "@kithline/domain/chat/routes";
import type { Card } from "@kithline/domain/profile/card";
import ArrowUpIcon from "lucide-react-native/icons/arrow-up";
import BanIcon from "lucide-react-native/icons/ban";
import ImagePlusIcon from "lucide-react-native/icons/image-plus";
import type { ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { useServices } from "core/services/use-services";
import { layout } from "core/theme/theme";
import { useBlocking } from "features/safety";
import { IconButton } from "shared/components/IconButton";
import { Notice } from "shared/components/Notice";
import { Column, Row } from "shared/components/Stack";
import { TextField } from "shared/components/TextField";
import { showErrorToast } from "shared/components/Toast";
import { getFirstName } from "shared/utils/format";
import { getDraftPreference } from "store/chat/drafts";
import { usePreference } from "store/preferences/use-preference";
import { useUser } from "store/session/use-user";
import { useAppDispatch } from "store/use-store";
import { sendDraft } from "../send-draft";
import { SendMediaSheet } from "./SendMediaSheet";

export function Composer({ member, onSend }: { member: Card; onSend: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const userId = useUser().id;
  const { mediaPicker } = useServices();
  const { openDrawer } = useDrawer();
  const { isBlocked, removeBlock } = useBlocking(member);
  const [draft, setDraft] = usePreference(getDraftPreference(member.id));
  const errorMessage = messageTextSchema.safeParse(draft).error?.issues[0]?.message;

  async function pickMedia(): Promise<void> {
    const media = await mediaPicker.pickMedia({ mediaTypes: ["image", "video"] });
    if (media) openDrawer(<SendMediaSheet recipient={member} media={media} onSend={onSend} />);
  }

  if (isBlocked) {
    return (
      <Notice
        tone="neutral"
        icon={BanIcon}
        message={`You blocked ${getFirstName(member.name)}.`}
        action={{ label: "Unblock", onPress: removeBlock }}
      />
    );
  }
  return (
    <>
      <Notice message={errorMessage} />
      <Row gap="sm" align="flex-end">
        <IconButton
          icon={ImagePlusIcon}
          label="Add a photo or video"
          size={layout.controlHeight}
          onPress={() => pickMedia().catch(showErrorToast)}
        />
        <Column fill>
          <TextField
            multiline
            isLabelHidden
            label="Message"
            placeholder="Message"
            style={styles.input}
            value={draft}
            onChangeText={setDraft}
          />
        </Column>
        <IconButton
          variant="primary"
          icon={ArrowUpIcon}
          label="Send"
          size={layout.controlHeight}
          disabled={draft.trim() === "" || errorMessage !== undefined}
          onPress={() => dispatch(sendDraft(userId, member)).then(onSend, showErrorToast)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: layout.touchTarget,
    maxHeight: 144,
    // A phone's multiline input grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: "content" } }),
  },
});
