import type { Contact } from "@kithline/domain/contacts/contact";
import type { DuplicateMatch, MatchablePerson } from "@kithline/domain/contacts/duplicates";
import { useEffect, useMemo } from "react";
import { useBackgroundTask } from "shared/hooks/use-background-task";
import { scheduleTask } from "shared/utils/event-loop";
import { selectActiveContacts } from "store/records/selectors";
import { findDuplicateMatches, prepareDuplicateSearch } from "store/search/duplicate-search";
import { useUser } from "store/session/use-user";
import { useAppSelector } from "store/use-store";

const NO_MATCHES: DuplicateMatch<Contact>[] = [];
// Leaves the thread to the page or sheet that is opening.
const SEARCH_DELAY_MS = 100;

/**
 * Returns the contacts who may be `candidate`, strongest match first. The search runs after the
 * render, so the list starts empty. `candidate` is compared by value and need not be memoised.
 */
export function useDuplicateMatches(candidate: MatchablePerson | null): DuplicateMatch<Contact>[] {
  const { region } = useUser();
  const contacts = useAppSelector(selectActiveContacts);
  const candidateJson = JSON.stringify(candidate);
  const task = useMemo(() => {
    const person = JSON.parse(candidateJson) as MatchablePerson | null;
    if (!person) return null;
    return (signal: AbortSignal) => findDuplicateMatches(contacts, person, region, signal);
  }, [candidateJson, contacts, region]);
  return useBackgroundTask(task, SEARCH_DELAY_MS).result ?? NO_MATCHES;
}

/** For a page that will soon have a candidate, so that its matches show before it can be saved. */
export function useDuplicateSearchPreparation(): void {
  const contacts = useAppSelector(selectActiveContacts);
  useEffect(
    () => scheduleTask((signal) => prepareDuplicateSearch(contacts, signal), SEARCH_DELAY_MS),
    [contacts],
  );
}
