import { formatCode, parseCode } from "@kithline/domain/codes/codes";
import { createCodeExpiredError } from "@kithline/domain/errors";
import { eq } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import type { ServerContext } from "../../context";
import { renderAppLinks } from "../../pages/app-links";
import { sendErrorPage } from "../../pages/error-page";
import { ICONS } from "../../pages/icons";
import { sendPage } from "../../pages/layout";
import { compileTemplate } from "../../pages/template";
import { type CircleRow, circlesTable } from "./tables";

interface InviteView extends CircleRow {
  formattedCode: string;
  appLinksHtml: string;
}

const renderInvite = compileTemplate<InviteView>(`
<article class="panel">
  <div class="banner"></div>
  <div class="stack padded centered">
    <div class="badge large">${ICONS.userPlus}</div>
    <div>
      <p class="small">You're invited to join</p>
      <h1 dir="auto"><%= it.name %></h1>
      <p class="small"><%= it.visibility === "public" ? "Public" : "Private" %> circle · <%= it.memberCount.toLocaleString("en-US") %> <%= it.memberCount === 1 ? "member" : "members" %></p>
    </div>
    <% if (it.description) { %><p class="multiline" dir="auto"><%= it.description %></p><% } %>
  </div>
</article>
<div><%~ it.appLinksHtml %></div>
<p class="small centered">Or enter this code in Kithline's scanner<br><strong><%= it.formattedCode %></strong></p>`);

async function loadInviteView({ db }: ServerContext, text: string): Promise<InviteView> {
  const code = parseCode(text)?.code;
  if (!code) throw createCodeExpiredError();
  const [circle] = await db.select().from(circlesTable).where(eq(circlesTable.inviteCode, code));
  if (!circle) throw createCodeExpiredError();
  return {
    ...circle,
    formattedCode: formatCode(code),
    appLinksHtml: renderAppLinks(code, { isPrimary: true }),
  };
}

/** Serves a circle's invitation to anyone who holds its current code. */
export function registerInvitePage(app: FastifyInstance, context: ServerContext): void {
  app.setErrorHandler(sendErrorPage);
  app.get<{ Params: { inviteCode: string } }>(
    "/c/:inviteCode",
    { schema: { hide: true } },
    async ({ params }, reply) => {
      const view = await loadInviteView(context, params.inviteCode);
      return sendPage(reply, { title: view.name, bodyHtml: renderInvite(view) });
    },
  );
}
