import { LIMITS } from "@kithline/domain/limits";
import type { PageContent } from "../../pages/layout";
import { compileTemplate } from "../../pages/template";

// Each statement describes what the code does, so a change of behaviour must change it too.
const SECTIONS = [
  {
    heading: "What we store",
    paragraphs: [
      "This server stores your sign-in email or Apple identifier, your time zone and region, and what you add: your card, contacts, notes, history, reminders, goals, circles, posts, messages, events, tickets, photos and videos.",
      "None of it is end-to-end encrypted, so the people who run this server can access it. Your device keeps a copy, so that the app works with no signal. Members who have seen your posts or your card in a circle keep those on their device for up to 30 days.",
    ],
  },
  {
    heading: "Who sees what",
    paragraphs: [
      "No other member sees your contacts, notes, history, reminders or goals.",
      "Your card is your name and the fields you switch on. It goes to anyone who has your current code, to people you share back with, and to the organizer and members of an event circle that you join.",
      "Other members see at most your name, title, company and photo. Turn off “Let members find me” to stay out of search.",
      "Posts are seen in their circle, and messages by the person you send them to. An organizer sees your ticket and when you checked in.",
    ],
  },
  {
    heading: "On your phone",
    paragraphs: [
      "The camera reads codes on your device, and its pictures are never uploaded. Your address book is read only when you import it. Kithline never asks for your location.",
      "We remove the location and other hidden details from photos, and location tags and GPS tracks from videos.",
    ],
  },
  {
    heading: "Email and other services",
    paragraphs: [
      "We email sign-in codes, account notices, tickets, event changes and notices of unread messages through this server's mail provider. You can turn the unread notices off in Settings.",
      "If you sign in with Apple, we check that sign-in with Apple. If you report something, this server's support team gets your report and a copy of what you reported.",
    ],
  },
  {
    heading: "Taking or deleting your data",
    paragraphs: [
      `You can download all your data from Settings. A deleted contact can be restored for ${LIMITS.deletedContactRetentionDays} days, and is then erased.`,
      "Deleting your account erases your card, contacts, history, messages, posts and files, and the circles and events you own. People who saved your card keep their copy and their own notes, as with a paper card.",
    ],
  },
];

const renderBody = compileTemplate<{ sections: typeof SECTIONS; supportEmail?: string }>(`
<header class="panel">
  <div class="banner"></div>
  <div class="padded stack tight">
    <h1>Privacy</h1>
    <p>Kithline shows no ads and doesn't track you. Here is what happens to your data.</p>
  </div>
</header>
<% for (const { heading, paragraphs } of it.sections) { %>
<section class="panel padded stack tight">
  <h2><%= heading %></h2>
  <% for (const paragraph of paragraphs) { %><p class="small"><%= paragraph %></p><% } %>
</section>
<% } %>
<% if (it.supportEmail) { %>
<a class="link centered" href="mailto:<%= it.supportEmail %>">Questions? Write to <%= it.supportEmail %></a>
<% } %>`);

export function renderPrivacyPage(supportEmail: string | undefined): PageContent {
  return { title: "Privacy", bodyHtml: renderBody({ sections: SECTIONS, supportEmail }) };
}
