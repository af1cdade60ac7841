import { DateTime } from "luxon";
import { useEffect, useState } from "react";
import { useServices } from "core/services/use-services";

/** Returns the device's time. It updates at the start of each `unit` and on return to the app. */
export function useNow(unit: "day" | "minute" = "day"): DateTime {
  const services = useServices();
  const [now, setNow] = useState(() => DateTime.fromMillis(services.getDeviceTime()));

  useEffect(() => {
    const refreshNow = (): void => setNow(DateTime.fromMillis(services.getDeviceTime()));
    const timer = setTimeout(refreshNow, now.endOf(unit).diff(now).toMillis() + 1);
    const unsubscribe = services.subscribeToForeground(refreshNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [now, services, unit]);

  return now;
}
