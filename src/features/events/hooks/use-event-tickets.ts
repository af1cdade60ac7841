import { type Ticket, ticketCollection } from "@kithline/domain/events/ticket";
import { useIsFocused } from "@react-navigation/native";
import { selectTable } from "store/records/selectors";
import { useAppSelector } from "store/use-store";

/** Follows an event's tickets only while the page is focused, so a page under the door is idle. */
export function useEventTickets(eventId: string): readonly Ticket[] {
  const isFocused = useIsFocused();
  const table = useAppSelector(
    (state) => selectTable(state, ticketCollection),
    (previous, next) => !isFocused || previous === next,
  );
  return table.findBy("eventId", eventId);
}
