import { type Ticket, ticketCollection } from "@kithline/domain/events/ticket";
import type { RecordTable } from "store/records/record-table";
import { selectTable } from "store/records/selectors";
import type { RootState } from "store/types";

export interface ArrivalCounts {
  /** The tickets that are not void. */
  issuedCount: number;
  arrivedCount: number;
}

/** Returns a selector that counts an event's tickets once, and then only those that change. */
export function createArrivalCountsSelector(eventId: string): (state: RootState) => ArrivalCounts {
  let countedTable: RecordTable<Ticket> | undefined;
  let counts: ArrivalCounts = { issuedCount: 0, arrivedCount: 0 };

  function addTicket(ticket: Ticket | undefined, delta: 1 | -1): void {
    if (ticket?.eventId !== eventId || ticket.status === "void") return;
    counts.issuedCount += delta;
    if (ticket.status === "checked_in") counts.arrivedCount += delta;
  }

  return (state) => {
    const table = selectTable(state, ticketCollection);
    if (table === countedTable) return counts;
    counts = { ...counts };
    if (countedTable) {
      for (const { before, after } of table.listChangesSince(countedTable)) {
        addTicket(before, -1);
        addTicket(after, 1);
      }
    } else {
      for (const ticket of table.findBy("eventId", eventId)) addTicket(ticket, 1);
    }
    countedTable = table;
    return counts;
  };
}
