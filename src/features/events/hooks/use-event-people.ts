import type { EventRecord } from "@kithline/domain/events/event";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { useMemo } from "react";
import { useTable } from "store/records/use-records";
import { selectSortedContacts } from "store/search/contact-order";
import { useAppSelector } from "store/use-store";
import { type EventPeople, listEventPeople } from "../event-people";

export function useEventPeople(event: EventRecord): EventPeople {
  const contacts = useAppSelector((state) => selectSortedContacts(state, "name"));
  const timeline = useTable(timelineCollection);
  return useMemo(
    () => listEventPeople(event, contacts, (contactId) => timeline.findBy("contactId", contactId)),
    [contacts, event, timeline],
  );
}
