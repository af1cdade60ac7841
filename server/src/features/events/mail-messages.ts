import { joinNonEmpty } from "@kithline/domain/text";
import type { MailMessage } from "../../mail/mailer";
import type { EventWithOrganizer } from "./event-access";

export type MessageBuilder = (
  event: EventWithOrganizer,
  ticketUrl: string,
) => Omit<MailMessage, "to">;

/** Names the time zone, because the reader of an email or a web page may be in another. */
export function formatEventPeriod({ startAt, endAt, timeZone }: EventWithOrganizer): string {
  return new Intl.DateTimeFormat("en-GB", {
    weekday: "short",
    day: "numeric",
    month: "short",
    year: "numeric",
    hour: "2-digit",
    minute: "2-digit",
    timeZone,
    timeZoneName: "short",
  }).formatRange(new Date(startAt), new Date(endAt));
}

function formatDetails(event: EventWithOrganizer): string {
  return joinNonEmpty([event.title, formatEventPeriod(event), event.venue], "\n");
}

export const buildTicketMessage: MessageBuilder = (event, ticketUrl) => ({
  subject: `Your ticket to ${event.title}`,
  text: `${event.organizerName} sent you a ticket through Kithline.

${formatDetails(event)}

Show the QR code on this page at the door. You don't need an account.
${ticketUrl}

The ticket admits one person, so keep this link to yourself.`,
});

export const buildChangeMessage: MessageBuilder = (event, ticketUrl) => ({
  subject: `Changed: ${event.title}`,
  text: `${event.organizerName} changed the time or venue. These are the new details:

${formatDetails(event)}

Your ticket is still valid:
${ticketUrl}`,
});

export const buildCancellationMessage: MessageBuilder = (event) => ({
  subject: `Cancelled: ${event.title}`,
  text: `${event.organizerName} cancelled this event:\n\n${formatDetails(event)}`,
});

export const buildVoidMessage: MessageBuilder = ({ organizerName, title }) => ({
  subject: `Your ticket to ${title} is void`,
  text: `${organizerName} voided your ticket to ${title}, so it no longer gets you in.`,
});
