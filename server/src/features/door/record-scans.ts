import { applyScan } from "@kithline/domain/door/apply-scan";
import { conflictCollection } from "@kithline/domain/door/conflict";
import type { CheckInOutcome, TicketScan } from "@kithline/domain/door/routes";
import { deduplicateBy } from "@kithline/domain/objects";
import { and, eq } from "drizzle-orm";
import { equalsAny } from "../../db/columns";
import { definePreparedQuery } from "../../db/database";
import { selectJsonRows, serializeJsonRows } from "../../db/json-rows";
import type { Write } from "../../sync/write";
import { type EventRow, type TicketRow, ticketsTable } from "../events/tables";
import { saveCheckInTimes } from "./check-in-times";
import { type TicketScanRow, ticketScansTable } from "./tables";

// A device corrects its clock only to within a second or two.
const CLOCK_TOLERANCE_MS = 3_000;

const getInsertScansQuery = definePreparedQuery((db) =>
  db
    .insert(ticketScansTable)
    .select(selectJsonRows(ticketScansTable))
    .prepare("insert_ticket_scans"),
);

function clampScanTime(reportedAt: string, now: string): string {
  return Date.parse(reportedAt) - Date.parse(now) > CLOCK_TOLERANCE_MS ? now : reportedAt;
}

async function loadTicketsByCode({ db }: Write, codes: string[]): Promise<Map<string, TicketRow>> {
  const rows = await db.select().from(ticketsTable).where(equalsAny(ticketsTable.code, codes));
  return new Map(rows.map((row) => [row.code, row]));
}

async function loadScansById(
  { db }: Write,
  eventId: string,
  ids: string[],
): Promise<Map<string, TicketScanRow>> {
  const rows = await db
    .select()
    .from(ticketScansTable)
    .where(and(eq(ticketScansTable.eventId, eventId), equalsAny(ticketScansTable.id, ids)));
  return new Map(rows.map((row) => [row.id, row]));
}

/** Applies `scans` oldest first and saves them. It updates `ticketsByCode` as it goes. */
async function saveNewScans(
  write: Write,
  event: EventRow,
  scans: readonly TicketScan[],
  ticketsByCode: Map<string, TicketRow>,
): Promise<TicketScanRow[]> {
  const timedScans = scans
    .map((scan) => ({ ...scan, reportedAt: scan.at, at: clampScanTime(scan.at, write.now) }))
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
  const changedTickets: TicketRow[] = [];
  const rows: TicketScanRow[] = [];

  for (const scan of timedScans) {
    const ticket = ticketsByCode.get(scan.code);
    const ticketId = ticket?.eventId === event.id ? ticket.id : null;
    const { verdict, isAdmitted, changedTicket } = applyScan(event, ticket, scan);
    if (changedTicket) {
      ticketsByCode.set(scan.code, changedTicket);
      changedTickets.push(changedTicket);
    }
    if (ticketId && isAdmitted && ticket?.status !== "issued") {
      write.markChanged([event.organizerId], conflictCollection, [ticketId]);
    }
    const { outcome, reason } = verdict;
    rows.push({
      ...scan,
      eventId: event.id,
      ticketId,
      outcome,
      reason,
      isAdmitted,
      undoneAt: null,
    });
  }
  await getInsertScansQuery(write.db).execute({ rows: serializeJsonRows(ticketScansTable, rows) });
  await saveCheckInTimes(write, event.organizerId, changedTickets);
  return rows;
}

/** A scan whose id is already saved changes nothing, and gets the outcome that it had then. */
export async function recordScans(
  write: Write,
  event: EventRow,
  scans: readonly TicketScan[],
): Promise<CheckInOutcome[]> {
  const scanIds = scans.map(({ id }) => id);
  const codes = scans.map(({ code }) => code);
  const rowsById = await loadScansById(write, event.id, scanIds);
  const ticketsByCode = await loadTicketsByCode(write, codes);
  const newScans = deduplicateBy(scans, ({ id }) => id).filter(({ id }) => !rowsById.has(id));
  for (const row of await saveNewScans(write, event, newScans, ticketsByCode)) {
    rowsById.set(row.id, row);
  }
  return scanIds
    .flatMap((id) => rowsById.get(id) ?? [])
    .map(({ id, code, outcome, reason }) => {
      const ticket = outcome === "rejected" ? undefined : ticketsByCode.get(code);
      return { id, outcome, reason, checkedInAt: ticket?.checkedInAt ?? null };
    });
}
