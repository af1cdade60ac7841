import formBody from "@fastify/formbody";
import { setUnreadEmail } from "@kithline/domain/chat/commands";
import { createNotFoundError } from "@kithline/domain/errors";
import { userCollection } from "@kithline/domain/profile/user";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Config } from "../../config";
import type { ServerContext } from "../../context";
import { sendErrorPage } from "../../pages/error-page";
import { type PageContent, sendPage } from "../../pages/layout";
import { compileTemplate } from "../../pages/template";
import { computeSignature, isSignatureValid } from "../../security/signatures";
import { runWrite } from "../../sync/write";

const UNSUBSCRIBE_PATH = "/unsubscribe";
const SIGNATURE_PURPOSE = "unsubscribe";

interface UnsubscribeRoute {
  Querystring: { member?: unknown; signature?: unknown };
}

const renderBody = compileTemplate<{ title: string; isDone: boolean }>(`
<section class="message stack centered">
  <h1><%= it.title %></h1>
  <% if (it.isDone) { %>
    <p class="small">You can turn them back on in the app's Settings.</p>
  <% } else { %>
    <p class="small">We'll stop emailing you about unread messages and invitations. They'll still be in the app.</p>
    <form method="post" class="stack"><button class="button primary">Turn off emails</button></form>
  <% } %>
</section>`);

function renderPage(isDone: boolean): PageContent {
  const title = isDone ? "Emails are off" : "Turn off these emails?";
  return { title, bodyHtml: renderBody({ title, isDone }) };
}

export function buildUnsubscribeUrl(config: Config, userId: string): string {
  const signature = computeSignature(config, [SIGNATURE_PURPOSE, userId]);
  return `${config.PUBLIC_URL}${UNSUBSCRIBE_PATH}?member=${userId}&signature=${signature}`;
}

/** Turns the unread email off without a session. GET only asks, because mail scanners open links. */
export async function registerUnsubscribePage(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await app.register(formBody);
  app.setErrorHandler(sendErrorPage);
  const routeOptions = { schema: { hide: true } };

  function getVerifiedUserId({ query }: FastifyRequest<UnsubscribeRoute>): string {
    const userId = String(query.member);
    if (!isSignatureValid(context.config, [SIGNATURE_PURPOSE, userId], String(query.signature))) {
      throw createNotFoundError("page");
    }
    return userId;
  }

  app.get<UnsubscribeRoute>(UNSUBSCRIBE_PATH, routeOptions, (request, reply) => {
    getVerifiedUserId(request);
    return sendPage(reply, renderPage(false));
  });

  app.post<UnsubscribeRoute>(UNSUBSCRIBE_PATH, routeOptions, async (request, reply) => {
    const userId = getVerifiedUserId(request);
    await runWrite(context, [userId], async (write) => {
      const records = await write.lockRecords(userId);
      await records.getOrThrow(userCollection, userId);
      await setUnreadEmail.apply(records, { isEnabled: false });
    });
    return sendPage(reply, renderPage(true));
  });
}
