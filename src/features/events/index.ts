export { EventCodeSheet as GuestTicketSheet } from "./components/EventCodeSheet";
export { useEventNotices } from "./hooks/use-event-notices";
export { useEventTickets } from "./hooks/use-event-tickets";
