import { updateEvent } from "@kithline/domain/events/commands";
import { eventCollection } from "@kithline/domain/events/event";
import { eventRoutes } from "@kithline/domain/events/routes";
import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useFullBrightness } from "features/exchange";
import { Button } from "shared/components/Button";
import { Panel } from "shared/components/Panel";
import { ShareCodeButton } from "shared/components/ShareCodeButton";
import { Sheet } from "shared/components/Sheet";
import { showErrorToast } from "shared/components/Toast";
import { Toggle } from "shared/components/Toggle";
import { WebLinkQrCode } from "shared/components/WebLinkQrCode";
import { useConfirm } from "shared/hooks/use-confirm";
import { useRecord } from "store/records/use-records";
import { callRouteAndPull, submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

const QR_SIZE = 216;

export function JoinCodeSheet({ eventId: id }: { eventId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const event = useRecord(eventCollection, id);
  useFullBrightness();
  if (!event?.joinCode) return null;

  function setJoinOpen(isJoinOpen: boolean): void {
    dispatch(submitCommand(updateEvent, { id, isJoinOpen })).catch(showErrorToast);
  }

  function confirmReset(): void {
    confirm({
      title: "Reset the join code?",
      message: "The current code and its link stop working. Guests who joined keep their tickets.",
      confirmLabel: "Get a new code",
      onConfirm: () => dispatch(callRouteAndPull(eventRoutes.resetJoinCode, { id })),
    });
  }

  return (
    <Sheet title="Join code">
      <Toggle
        label="Open for joining"
        description={
          event.isJoinOpen
            ? "Anyone with the code can take a ticket."
            : "The code admits nobody new."
        }
        value={event.isJoinOpen}
        onChange={setJoinOpen}
      />
      {event.isJoinOpen && (
        <>
          <Panel>
            <WebLinkQrCode label="Join QR code" code={event.joinCode} size={QR_SIZE} />
          </Panel>
          <ShareCodeButton label="Share join link" code={event.joinCode} />
        </>
      )}
      <Button variant="secondary" icon={RefreshCwIcon} label="Reset code" onPress={confirmReset} />
    </Sheet>
  );
}
