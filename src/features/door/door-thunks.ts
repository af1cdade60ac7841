import { checkInTickets, undoCheckIn } from "@kithline/domain/door/commands";
import { conflictCollection } from "@kithline/domain/door/conflict";
import { doorRoutes, type TicketLookup } from "@kithline/domain/door/routes";
import { buildRejection, decideVerdict, type Verdict } from "@kithline/domain/door/verdict";
import { createNotFoundError } from "@kithline/domain/errors";
import { eventCollection } from "@kithline/domain/events/event";
import { type Ticket, ticketCollection } from "@kithline/domain/events/ticket";
import { createId } from "@kithline/domain/ids";
import { getLaterInstant } from "@kithline/domain/instants";
import { selectIsOnline } from "store/network/slice";
import { selectTable } from "store/records/selectors";
import { callRoute, getServerNow, submitCommand } from "store/sync/thunks";
import type { AppThunk, RootState } from "store/types";

const LOOKUP_TIMEOUT_MS = 2_000;

export interface CheckInResult {
  verdict: Verdict;
  ticket: Ticket | undefined;
  /** The code is not in the cache, and the server could not be asked about it. */
  isUnverified: boolean;
}

// Scans are saved one at a time, so that each verdict sees the check-in before it.
let lastSave: Promise<unknown> = Promise.resolve();

export function selectTicketByCode(state: RootState, code: string): Ticket | undefined {
  return selectTable(state, ticketCollection).findBy("code", code)[0];
}

/** Resolves to `undefined` when offline, or when the server takes over `LOOKUP_TIMEOUT_MS`. */
function lookUpTicket(eventId: string, code: string): AppThunk<Promise<TicketLookup | undefined>> {
  return async (dispatch, getState) => {
    if (!selectIsOnline(getState())) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), LOOKUP_TIMEOUT_MS);
    return dispatch(callRoute(doorRoutes.lookUpTicket, { eventId, code }, controller.signal))
      .catch(() => undefined)
      .finally(() => clearTimeout(timer));
  };
}

function saveScan(
  eventId: string,
  code: string,
  lookup: TicketLookup | undefined,
): AppThunk<Promise<CheckInResult>> {
  return async (dispatch, getState) => {
    const event = selectTable(getState(), eventCollection).get(eventId);
    if (!event) throw createNotFoundError(eventCollection.label);
    const ticket = selectTicketByCode(getState(), code) ?? lookup?.ticket ?? undefined;
    const now = dispatch(getServerNow());
    // This scan follows any check-in in the cache, even if this device's clock has fallen behind.
    const at = getLaterInstant(now, ticket?.checkedInAt ?? null) ?? now;
    const verdict = lookup?.isForOtherEvent
      ? buildRejection("other_event")
      : decideVerdict(event, ticket, at);

    const scan = { id: createId(), code, at, isAdmitted: verdict.outcome === "checked_in" };
    await dispatch(submitCommand(checkInTickets, { eventId, scans: [scan] }, { context: ticket }));
    return { verdict, ticket, isUnverified: !ticket && !lookup };
  };
}

/** Resolves once the scan is on disk. Only a code that the cache lacks waits for the server. */
export function scanTicket(eventId: string, code: string): AppThunk<Promise<CheckInResult>> {
  return async (dispatch, getState) => {
    const isCached = selectTicketByCode(getState(), code) !== undefined;
    const lookup = isCached ? undefined : await dispatch(lookUpTicket(eventId, code));
    const result = lastSave.then(() => dispatch(saveScan(eventId, code, lookup)));
    lastSave = result.catch(() => undefined);
    return result;
  };
}

/** Undoes the ticket's latest check-in. A ticket that got in twice keeps the earlier one. */
export function undoLatestCheckIn(ticketId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const ticket = selectTable(getState(), ticketCollection).get(ticketId);
    const conflict = selectTable(getState(), conflictCollection).get(ticketId);
    const at = conflict?.admissionTimes.at(-1) ?? ticket?.checkedInAt;
    if (!ticket || !at) return;
    await dispatch(
      submitCommand(undoCheckIn, { id: ticketId, at }, { context: ticket.holderName }),
    );
  };
}
