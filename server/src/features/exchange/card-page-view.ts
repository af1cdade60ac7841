import type { Card } from "@kithline/domain/profile/card";
import { shortenUrl, SOCIAL_LINK_LABELS } from "@kithline/domain/profile/social-links";
import { joinNonEmpty } from "@kithline/domain/text";
import { renderAppLinks } from "../../pages/app-links";
import { ICONS } from "../../pages/icons";
import type { PageContent } from "../../pages/layout";
import { compileTemplate } from "../../pages/template";
import type { WebCard } from "../profile/cards";
import { type DetailsFormState, renderDetailsForm } from "./details-form-view";

interface DetailRow {
  icon: string;
  label: string;
  text: string;
  url: string;
}

interface CardView extends Card {
  shareToken: string;
  initials: string;
  headline: string;
  rows: DetailRow[];
  appLinksHtml: string;
}

const renderCard = compileTemplate<CardView>(`
<article class="panel">
  <div class="banner"></div>
  <% if (it.photoUrl) { %>
  <img class="avatar" src="<%= it.photoUrl %>" alt="">
  <% } else { %>
  <div class="avatar" aria-hidden="true"><%= it.initials %></div>
  <% } %>
  <div class="stack padded centered">
    <div>
      <h1 dir="auto"><%= it.name %></h1>
      <p class="small" dir="auto"><%= it.headline %></p>
    </div>
    <a class="button primary" href="/cards/<%= it.shareToken %>/vcard">${ICONS.userPlus}Save contact</a>
    <% if (it.bio) { %><p class="small multiline" dir="auto"><%= it.bio %></p><% } %>
  </div>
  <% for (const row of it.rows) { %>
  <a class="row" href="<%= row.url %>"><span class="badge"><%~ row.icon %></span>
    <span><span class="small"><%= row.label %></span><%= row.text %></span></a>
  <% } %>
</article>
<div><%~ it.appLinksHtml %></div>`);

function listDetailRows({ email, phone, socialLinks = [] }: Card): DetailRow[] {
  const rows: DetailRow[] = [];
  if (email) {
    const url = `mailto:${encodeURIComponent(email).replace("%40", "@")}`;
    rows.push({ icon: ICONS.mail, label: "Email", text: email, url });
  }
  if (phone) {
    const url = `tel:${encodeURIComponent(phone.replace(/\s/g, "")).replace("%2B", "+")}`;
    rows.push({ icon: ICONS.phone, label: "Phone", text: phone, url });
  }
  for (const { type, url } of socialLinks) {
    rows.push({ icon: ICONS.link, label: SOCIAL_LINK_LABELS[type], text: shortenUrl(url), url });
  }
  return rows;
}

export function renderCardPage({ card, shareToken }: WebCard, form: DetailsFormState): PageContent {
  const [firstInitial, ...otherInitials] = card.name.match(/(?<!\S)[\p{L}\p{N}]/gu) ?? [];
  const cardHtml = renderCard({
    ...card,
    shareToken,
    initials: joinNonEmpty([firstInitial, otherInitials.at(-1)], "").toUpperCase(),
    headline: joinNonEmpty([card.title, card.company], " · "),
    rows: listDetailRows(card),
    appLinksHtml: renderAppLinks(shareToken),
  });
  return { title: card.name, bodyHtml: cardHtml + renderDetailsForm(card.name, form) };
}
