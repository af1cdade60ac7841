import { classifyScannedText } from "@kithline/domain/exchange/scanned-text";
import { useRef, useState } from "react";
import { getServerNow } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { scanTicket } from "../door-thunks";
import {
  CHECKING_DISPLAY,
  describeNonTicket,
  describeCheckInFailure,
  describeCheckInResult,
  type VerdictDisplay,
} from "../verdict-display";
import { useAnnounceVerdict } from "./use-announce-verdict";

const MAX_SCAN_COUNT = 10;

export interface DoorScan {
  sequence: number;
  text: string;
  at: string;
  display: VerdictDisplay;
  isOutOfView?: boolean;
}

interface DoorScans {
  currentScan: DoorScan | undefined;
  /** Newest first. */
  earlierScans: readonly DoorScan[];
  handleScan: (text: string) => Promise<void>;
  handleOutOfView: (text: string) => void;
}

export function useDoorScans(eventId: string): DoorScans {
  const dispatch = useAppDispatch();
  const announceVerdict = useAnnounceVerdict();
  const [scans, setScans] = useState<readonly DoorScan[]>([]);
  const lastSequence = useRef(0);

  function updateScans(isMatch: (scan: DoorScan) => boolean, patch: Partial<DoorScan>): void {
    setScans((current) => current.map((scan) => (isMatch(scan) ? { ...scan, ...patch } : scan)));
  }

  async function resolveScan(text: string): Promise<VerdictDisplay> {
    const scanned = classifyScannedText(text);
    if (scanned.type !== "code") return describeNonTicket(scanned.type === "offlineCard");
    if (scanned.kind !== "ticket") return describeNonTicket(scanned.kind === "profile");
    return dispatch(scanTicket(eventId, scanned.code)).then(
      describeCheckInResult,
      describeCheckInFailure,
    );
  }

  async function handleScan(text: string): Promise<void> {
    lastSequence.current += 1;
    const sequence = lastSequence.current;
    const pendingScan = { sequence, text, at: dispatch(getServerNow()), display: CHECKING_DISPLAY };
    setScans((current) => [pendingScan, ...current].slice(0, MAX_SCAN_COUNT));

    const display = await resolveScan(text);
    updateScans((scan) => scan.sequence === sequence, { display });
    // The haptic of a slow look-up would be taken for the next guest's.
    if (sequence === lastSequence.current) announceVerdict(display);
  }

  const [latestScan] = scans;
  // Left on screen, "Checked in" would admit the next guest even if their code was never read.
  const isCleared = latestScan?.isOutOfView && latestScan.display.isAdmission;
  return {
    currentScan: isCleared ? undefined : latestScan,
    earlierScans: isCleared ? scans : scans.slice(1),
    handleScan,
    handleOutOfView: (text) => updateScans((scan) => scan.text === text, { isOutOfView: true }),
  };
}
