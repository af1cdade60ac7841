import { contactCollection } from "@kithline/domain/contacts/contact";
import type { ImportSource } from "@kithline/domain/formats/contact-file";
import type { DateOrder } from "@kithline/domain/formats/date-text";
import { readEntries } from "@kithline/domain/formats/import-source";
import { buildImportPlan, type ImportPlan } from "@kithline/domain/transfer/import-plan";
import { useCallback } from "react";
import { useBackgroundTask } from "shared/hooks/use-background-task";
import { createTimeSlicer } from "shared/utils/event-loop";
import { selectActiveContacts } from "store/records/selectors";
import { useIsLoading } from "store/records/use-records";
import { useUser } from "store/session/use-user";
import { useAppDispatch } from "store/use-store";

interface ImportPlanState {
  /** While `isPending`, this is the plan for the previous choices. */
  plan?: ImportPlan;
  ambiguousDate?: string;
  isPending: boolean;
}

function* stopWhenAborted<Item>(items: Iterable<Item>, signal: AbortSignal): Generator<Item> {
  for (const item of items) {
    if (signal.aborted) return;
    yield item;
  }
}

export function useImportPlan(source: ImportSource, dateOrder?: DateOrder): ImportPlanState {
  const dispatch = useAppDispatch();
  const { region } = useUser();
  const isLoadingContacts = useIsLoading(contactCollection);

  const buildPlan = useCallback(
    async (signal: AbortSignal) => {
      // Read once and not subscribed to, so that a sync does not reshuffle the open preview.
      const contacts = dispatch((_dispatch, getState) => selectActiveContacts(getState()));
      const { entries, ambiguousDate } = readEntries(source, dateOrder);
      const plan = await buildImportPlan(
        stopWhenAborted(entries, signal),
        { contacts, region },
        createTimeSlicer(),
      );
      return { plan, ambiguousDate };
    },
    [dispatch, source, dateOrder, region],
  );
  const { result, isPending } = useBackgroundTask(isLoadingContacts ? null : buildPlan);
  return { ...result, isPending: isPending || isLoadingContacts };
}
