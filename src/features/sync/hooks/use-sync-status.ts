import type { LucideIcon } from "lucide-react-native";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import CloudUploadIcon from "lucide-react-native/icons/cloud-upload";
import type { Tone } from "core/theme/theme";
import { useDebouncedValue } from "shared/hooks/use-debounced-value";
import { formatCount } from "shared/utils/format";
import { selectIsOnline } from "store/network/slice";
import { selectOutboxEntries, selectRefusedCount } from "store/sync/selectors";
import { useAppSelector } from "store/use-store";

// A write that goes through promptly should not flash a status.
const SLOW_SEND_DELAY_MS = 2_000;

interface SyncStatus {
  icon: LucideIcon;
  tone: Tone;
  message: string;
  hasEntries: boolean;
}

/** Returns `null` when the device is online and has nothing to send. */
export function useSyncStatus(): SyncStatus | null {
  const isOnline = useAppSelector(selectIsOnline);
  const refusedCount = useAppSelector(selectRefusedCount);
  const entryCount = useAppSelector((state) => selectOutboxEntries(state).length);
  const hasEntries = entryCount > 0;
  const isSendingSlowly = useDebouncedValue(hasEntries, SLOW_SEND_DELAY_MS) && hasEntries;
  const waitingMessage = `${formatCount(entryCount, "change")} waiting`;

  if (refusedCount > 0) {
    const message = `${formatCount(refusedCount, "change")} couldn't be saved`;
    return { icon: CircleAlertIcon, tone: "red", message, hasEntries };
  }
  if (!isOnline) {
    const message = hasEntries ? `Offline · ${waitingMessage}` : "Offline";
    return { icon: CloudOffIcon, tone: "neutral", message, hasEntries };
  }
  return isSendingSlowly
    ? { icon: CloudUploadIcon, tone: "neutral", message: waitingMessage, hasEntries }
    : null;
}
