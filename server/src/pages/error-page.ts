import { CODE_EXPIRED, DomainError } from "@kithline/domain/errors";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { convertToDomainError } from "../http/error-responses";
import { ICONS } from "./icons";
import { sendPage } from "./layout";
import { compileTemplate } from "./template";

const EXPIRED_CONTENT = {
  icon: ICONS.expired,
  title: "Code expired",
  message: "This code no longer works. Ask the person who shared it for their new one.",
};

const renderMessage = compileTemplate<typeof EXPIRED_CONTENT>(`
<section class="message stack tight centered">
  <div class="badge large amber"><%~ it.icon %></div>
  <h1><%= it.title %></h1>
  <p class="small"><%= it.message %></p>
</section>`);

/** The Fastify error handler for a scope that serves pages. */
export function sendErrorPage(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message } =
    error.statusCode && error.statusCode < 500
      ? new DomainError(
          error.statusCode,
          "bad_request",
          "We couldn't read that. Go back and try again.",
        )
      : convertToDomainError(error, request.log);
  const content =
    code === CODE_EXPIRED
      ? EXPIRED_CONTENT
      : { icon: ICONS.alert, title: "That didn't work", message };
  void sendPage(reply.code(status), { title: content.title, bodyHtml: renderMessage(content) });
}
