import { useNow } from "shared/hooks/use-now";
import type { Preference } from "store/preferences/slice";
import { usePreference } from "store/preferences/use-preference";

interface RememberedPlace {
  place: string;
  eventId: string | null;
  /** The device's calendar day when it was remembered. */
  isoDate: string | null;
}

const CURRENT_PLACE: Preference<RememberedPlace | null> = {
  key: "currentPlace",
  defaultValue: null,
};

interface CurrentPlace {
  place: string | null;
  eventId: string | null;
  /** The calendar day that a place is remembered for. */
  isoDate: string | null;
  /** Without `eventId`, the current event is kept only when `place` is unchanged. */
  rememberPlace: (place: string | null, eventId?: string) => void;
}

/** Where I am meeting people today. It is forgotten when the device's day ends. */
export function useCurrentPlace(): CurrentPlace {
  const isoDate = useNow().toISODate();
  const [remembered, setRemembered] = usePreference(CURRENT_PLACE);
  const current = remembered?.isoDate === isoDate ? remembered : null;

  function rememberPlace(text: string | null, eventId?: string): void {
    const place = text?.trim();
    const keptEventId = current && current.place === place ? current.eventId : null;
    setRemembered(place ? { place, eventId: eventId ?? keptEventId, isoDate } : null);
  }

  return {
    place: current?.place ?? null,
    eventId: current?.eventId ?? null,
    isoDate,
    rememberPlace,
  };
}
