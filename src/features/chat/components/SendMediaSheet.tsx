import { MESSAGE_KIND_LABELS } from "@kithline/domain/chat/commands";
import type { Card } from "@kithline/domain/profile/card";
import type { ReactNode } from "react";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { useDrawer } from "core/drawer/use-drawer";
import type { PickedMedia } from "core/services/data-services";
import { MediaTile } from "features/media";
import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { getFirstName } from "shared/utils/format";
import { buildSendCall } from "store/chat/send-call";
import { useUser } from "store/session/use-user";
import { submitCommands } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

interface SendMediaSheetProps {
  recipient: Card;
  media: PickedMedia;
  onSend: () => void;
}

export function SendMediaSheet({ recipient, media, onSend }: SendMediaSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const userId = useUser().id;
  const { closeDrawer } = useDrawer();
  const sending = useAsyncAction(async () => {
    await dispatch(submitCommands([buildSendCall(userId, recipient, { media })]));
    closeDrawer();
    onSend();
  });
  return (
    <Sheet title={`Send to ${getFirstName(recipient.name)}`}>
      <MediaTile media={{ mediaUrl: media.uri, mediaType: media.mediaType }} />
      <DrawerFooter>
        <Notice message={sending.errorMessage} />
        <Button
          label={`Send ${MESSAGE_KIND_LABELS[media.mediaType].toLowerCase()}`}
          isLoading={sending.isPending}
          onPress={() => sending.run()}
        />
      </DrawerFooter>
    </Sheet>
  );
}
