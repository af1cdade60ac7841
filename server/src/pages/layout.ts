import type { FastifyReply } from "fastify";
import { BRAND_MARK } from "./icons";
import { PAGE_STYLES } from "./styles";
import { compileTemplate } from "./template";

export interface PageContent {
  title: string;
  /** Markup from a template, inserted without escaping. */
  bodyHtml: string;
}

const renderLayout = compileTemplate<PageContent>(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<title><%= it.title %> · Kithline</title>
<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(BRAND_MARK)}">
<style>${PAGE_STYLES}</style>
</head>
<body>
<main><%~ it.bodyHtml %></main>
<footer class="small">${BRAND_MARK} Kithline · Swap cards in a second</footer>
</body>
</html>`);

/** Sends a page that needs no script. It is never cached or indexed, since its URL holds a code. */
export function sendPage(reply: FastifyReply, content: PageContent): FastifyReply {
  return reply
    .type("text/html; charset=utf-8")
    .headers({ "cache-control": "no-store", "x-robots-tag": "noindex, nofollow" })
    .send(renderLayout(content));
}
