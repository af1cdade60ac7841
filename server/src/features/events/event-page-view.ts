import { buildAppLink, formatCode } from "@kithline/domain/codes/codes";
import QRCode from "qrcode";
import { renderAppLinks } from "../../pages/app-links";
import { ICONS } from "../../pages/icons";
import type { PageContent } from "../../pages/layout";
import { compileTemplate } from "../../pages/template";
import type { EventWithOrganizer } from "./event-access";
import { formatEventPeriod } from "./mail-messages";
import type { TicketRow } from "./tables";

interface EventPageParts {
  /** Markup inside the event's panel, and markup after it. A cancelled event shows neither. */
  ticketHtml: string;
  actionsHtml: string;
}

const renderEvent = compileTemplate<EventWithOrganizer & EventPageParts & { period: string }>(`
<% if (it.cancelledAt) { %><p class="notice" role="alert">This event was cancelled.</p><% } %>
<article class="panel">
  <% if (!it.ticketHtml) { %><div class="banner"></div><% } %>
  <div class="padded centered">
    <h1 dir="auto"><%= it.title %></h1>
    <p class="small">Organized by <bdi><%= it.organizerName %></bdi></p>
  </div>
  <% if (!it.cancelledAt) { %><%~ it.ticketHtml %><% } %>
  <p class="row"><span class="badge">${ICONS.calendar}</span>
    <span><span class="small">When</span><%= it.period %></span></p>
  <% if (it.venue) { %>
  <p class="row"><span class="badge">${ICONS.mapPin}</span>
    <span><span class="small">Where</span><bdi><%= it.venue %></bdi></span></p>
  <% } %>
  <% if (it.description) { %><p class="row small multiline" dir="auto"><%= it.description %></p><% } %>
</article>
<% if (!it.cancelledAt) { %><%~ it.actionsHtml %><% } %>`);

const renderTicket = compileTemplate<{ qrSvg: string; holderName: string; code: string }>(`
<div class="stack tight padded centered stub">
  <div class="qr" role="img" aria-label="Ticket QR code"><%~ it.qrSvg %></div>
  <div><h2 dir="auto"><%= it.holderName %></h2><p class="small"><%= it.code %></p></div>
</div>`);

const renderActions = compileTemplate<{ calendarUrl?: string; hint: string; linksHtml: string }>(`
<% if (it.calendarUrl) { %>
<a class="button primary" href="<%= it.calendarUrl %>">${ICONS.calendar}Add to calendar</a>
<% } %>
<p class="small centered"><%= it.hint %></p>
<div><%~ it.linksHtml %></div>`);

function renderEventPage(event: EventWithOrganizer, parts: EventPageParts): PageContent {
  const bodyHtml = renderEvent({ ...event, ...parts, period: formatEventPeriod(event) });
  return { title: event.title, bodyHtml };
}

export async function renderTicketPage(
  event: EventWithOrganizer,
  { code, holderName }: TicketRow,
): Promise<PageContent> {
  const qrSvg = await QRCode.toString(buildAppLink(code), { type: "svg" });
  return renderEventPage(event, {
    ticketHtml: renderTicket({ qrSvg, holderName, code: formatCode(code) }),
    actionsHtml: renderActions({
      calendarUrl: `/event-codes/${code}/calendar`,
      hint: "Sign in to keep this ticket on your phone and swap cards with other guests.",
      linksHtml: renderAppLinks(code),
    }),
  });
}

export function renderJoinPage(event: EventWithOrganizer): PageContent {
  return renderEventPage(event, {
    ticketHtml: "",
    actionsHtml: renderActions({
      hint: "You're invited. Sign in with your email address to get your ticket.",
      linksHtml: renderAppLinks(event.joinCode, { isPrimary: true }),
    }),
  });
}
