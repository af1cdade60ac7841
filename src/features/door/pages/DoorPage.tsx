import type { ReactNode } from "react";
import type { PageProps } from "core/navigation/routes";
import { ScannerView } from "features/exchange";
import { DoorPanel } from "../components/DoorPanel";
import { DoorSyncStatus } from "../components/DoorSyncStatus";
import { EventUnavailable } from "../components/EventUnavailable";
import { useDoorScans } from "../hooks/use-door-scans";
import { useOrganizedEvent } from "../hooks/use-organized-event";
import { READY_DISPLAY } from "../verdict-display";

const TITLE = "Scan tickets";

export function DoorPage({ route }: PageProps<"Door">): ReactNode {
  const { eventId } = route.params;
  const { event, isLoading } = useOrganizedEvent(eventId);
  const { currentScan, earlierScans, handleScan, handleOutOfView } = useDoorScans(eventId);
  if (!event) return <EventUnavailable title={TITLE} isLoading={isLoading} />;

  const display = currentScan?.display ?? { ...READY_DISPLAY, detail: event.title };
  return (
    <ScannerView
      title={TITLE}
      status={<DoorSyncStatus />}
      panel={<DoorPanel eventId={eventId} display={display} earlierScans={earlierScans} />}
      onScan={handleScan}
      onOutOfView={handleOutOfView}
    />
  );
}
