import type { DateTime } from "luxon";
import { useMemo } from "react";
import { type Agenda, buildAgenda } from "store/reminders/agenda";
import { selectAlerts } from "store/reminders/selectors";
import { useAppSelector } from "store/use-store";

export function useAgenda(now: DateTime, maxRowCount = Infinity): Agenda {
  const alerts = useAppSelector(selectAlerts);
  return useMemo(() => buildAgenda(alerts, now, maxRowCount), [alerts, maxRowCount, now]);
}
