import { CODE_EXPIRED } from "@kithline/domain/errors";
import { deriveContactId } from "@kithline/domain/exchange/meeting";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { formatDate } from "shared/utils/dates";
import { useMeetingForm } from "../hooks/use-meeting-form";
import { type UnsentScan, useUnsentScans } from "../hooks/use-unsent-scans";
import { DetailsPreview } from "./DetailsPreview";

function FinishScanSheet({ entry }: { entry: UnsentScan }): ReactNode {
  const { id, at, contactId = deriveContactId(id), name = "", offlineDetails } = entry.input;
  const meeting = useMeetingForm(at, entry.input);
  return (
    <DetailsPreview
      title="Finish this contact"
      description={`The code you scanned on ${formatDate(at)} has expired. Add what you know.`}
      scan={{ id, at, contactId }}
      meeting={meeting}
      details={entry.context ?? { ...offlineDetails, name }}
      replacedEntryId={entry.id}
    />
  );
}

interface FinishScanButtonProps {
  entryId: string;
  label?: string;
}

/** Renders only for an outbox entry that is a scan whose code expired before it was sent. */
export function FinishScanButton({
  entryId,
  label = "Finish by hand",
}: FinishScanButtonProps): ReactNode {
  const { openDrawer } = useDrawer();
  const entry = useUnsentScans().find(({ id }) => id === entryId);
  if (entry?.refusal?.code !== CODE_EXPIRED) return null;
  return (
    <Button
      variant="secondary"
      size="small"
      label={label}
      onPress={() => openDrawer(<FinishScanSheet entry={entry} />)}
    />
  );
}
