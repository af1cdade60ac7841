import type { ReactNode } from "react";
import { useCircleNotices } from "features/circles";
import { useEventNotices } from "features/events";
import { useExchangeNotices } from "features/exchange";
import { ExpandablePanel } from "shared/components/ExpandablePanel";

/** One panel for every feature's notices, most urgent first, so that reminders stay in view. */
export function HomeNotices(): ReactNode {
  const eventRows = useEventNotices();
  const exchangeRows = useExchangeNotices();
  const circleRows = useCircleNotices();
  return <ExpandablePanel rows={[...eventRows, ...exchangeRows, ...circleRows]} />;
}
