import { type CheckInConflict, conflictCollection } from "@kithline/domain/door/conflict";
import { ticketCollection } from "@kithline/domain/events/ticket";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useState } from "react";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow } from "shared/components/ListRow";
import { SectionHeading } from "shared/components/SectionHeading";
import { useRecord, useRecordsBy } from "store/records/use-records";
import { formatConflict } from "../verdict-display";

const PAGE_SIZE = 10;

function ConflictRow({ conflict }: { conflict: CheckInConflict }): ReactNode {
  const ticket = useRecord(ticketCollection, conflict.id);
  const tone = conflict.kind === "entry_after_void" ? "red" : "amber";
  return (
    <ListRow
      leading={<IconBadge icon={TriangleAlertIcon} tone={tone} />}
      title={ticket?.holderName ?? "Former guest"}
      subtitle={formatConflict(conflict)}
    />
  );
}

export function ConflictList({ eventId }: { eventId: string }): ReactNode {
  const conflicts = useRecordsBy(conflictCollection, "eventId", eventId);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  if (conflicts.length === 0) return null;
  const showMore = { label: "Show more", onPress: () => setRowLimit(rowLimit + PAGE_SIZE) };
  return (
    <>
      <SectionHeading
        title={`Needs a look · ${conflicts.length.toLocaleString()}`}
        action={conflicts.length > rowLimit ? showMore : undefined}
      />
      {conflicts.slice(0, rowLimit).map((conflict) => (
        <ConflictRow key={conflict.id} conflict={conflict} />
      ))}
    </>
  );
}
