import type { ScanResult } from "@kithline/domain/exchange/meeting";
import type { MeetingOptions } from "@kithline/domain/exchange/routes";
import { useState } from "react";
import { useCurrentPlace } from "features/places";
import { useNow } from "shared/hooks/use-now";
import { countDaysSince } from "shared/utils/dates";
import { buildFollowUpCalls, selectHasUnsentReminder } from "store/reminders/follow-up";
import type { CommandCall } from "store/sync/command-call";
import { submitCommands } from "store/sync/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";

export interface MeetingForm {
  note: string;
  setNote: (note: string) => void;
  place: string;
  setPlace: (place: string) => void;
  followUpDays: number | null;
  setFollowUpDays: (dayCount: number | null) => void;
  /** The earlier attempt's follow-up is still queued, and is sent after this one. */
  hasSavedFollowUp: boolean;
  /** True once the member has focused or changed anything in the preview. */
  isTouched: boolean;
  markTouched: () => void;
  hasChanges: boolean;
  /** Saves the command that `buildCall` makes from the chosen options. */
  submit: (
    contactId: string,
    buildCall: (options: MeetingOptions) => CommandCall,
  ) => Promise<ScanResult>;
}

/** The options that every preview has. `savedOptions` are those of an earlier attempt to save. */
export function useMeetingForm(metAt: string, savedOptions?: MeetingOptions): MeetingForm {
  const dispatch = useAppDispatch();
  const currentPlace = useCurrentPlace();
  const isToday = countDaysSince(metAt, useNow()) <= 0;
  const [edits, setEdits] = useState<{ note?: string; place?: string }>({});
  const [followUpDays, setFollowUpDays] = useState<number | null>(null);
  const hasSavedFollowUp = useAppSelector(
    (state) => savedOptions !== undefined && selectHasUnsentReminder(state, savedOptions.contactId),
  );
  const [isTouched, setIsTouched] = useState(false);

  const defaults: MeetingOptions = savedOptions ?? (isToday ? currentPlace : {});
  const note = edits.note ?? defaults.note ?? "";
  const place = edits.place ?? defaults.place ?? "";
  const isPlaceChanged = place.trim() !== (defaults.place ?? "");
  const hasChanges = isPlaceChanged || note !== (defaults.note ?? "") || followUpDays !== null;

  return {
    note,
    setNote: (text) => setEdits((current) => ({ ...current, note: text })),
    place,
    setPlace: (text) => setEdits((current) => ({ ...current, place: text })),
    followUpDays,
    setFollowUpDays,
    hasSavedFollowUp,
    isTouched: isTouched || hasChanges,
    markTouched: () => setIsTouched(true),
    hasChanges,
    async submit(contactId, buildCall) {
      const eventId = isPlaceChanged ? null : defaults.eventId;
      const calls = [
        buildCall({ contactId, note, place, eventId }),
        ...dispatch(buildFollowUpCalls([contactId], followUpDays)),
      ];
      const [result] = await dispatch(submitCommands(calls));
      if (isToday && isPlaceChanged) currentPlace.rememberPlace(place);
      return result as ScanResult;
    },
  };
}
