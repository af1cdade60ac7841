export { EventCodeSheet as GuestTicketSheet } from "./components/EventCodeSheet";
