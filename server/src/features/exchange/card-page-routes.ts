import { createReadStream } from "node:fs";
import formBody from "@fastify/formbody";
import { buildWebLink, parseCode } from "@kithline/domain/codes/codes";
import { createCodeExpiredError, createNotFoundError } from "@kithline/domain/errors";
import { writeVCard } from "@kithline/domain/formats/vcard-writer";
import { foldText } from "@kithline/domain/text";
import type { FastifyInstance, FastifyRequest } from "fastify";
import * as z from "zod";
import type { ServerContext } from "../../context";
import { convertToDomainError } from "../../http/error-responses";
import { sendErrorPage } from "../../pages/error-page";
import { sendPage } from "../../pages/layout";
import { getMediaPath } from "../media/media-files";
import { findWebCard, type WebCard } from "../profile/cards";
import { renderCardPage } from "./card-page-view";
import { detailsFormSchema, saveDetailsForm } from "./details-form";
import { DETAILS_FORM_FIELDS } from "./details-form-view";

interface CardRoute {
  Params: { shareToken: string };
  Querystring: { sent?: string };
  Body: Record<string, unknown> | undefined;
}

const ROUTE_OPTIONS = { schema: { hide: true } };
const FILE_HEADERS = { "cache-control": "no-store", "x-robots-tag": "noindex" };

function readFormValues(body: CardRoute["Body"]): Record<string, string> {
  return Object.fromEntries(
    DETAILS_FORM_FIELDS.map(({ name }) => {
      const value = body?.[name];
      return [name, typeof value === "string" ? value : ""];
    }),
  );
}

/** Only ASCII letters and digits remain, so the name cannot break the header. */
function buildFileName(name: string): string {
  const words = foldText(name).match(/[a-z\d]+/g) ?? ["contact"];
  return `${words.join("-")}.vcf`;
}

/** Serves a member's card to anyone who holds their current code, with no account or script. */
export async function registerCardPage(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await app.register(formBody);
  app.setErrorHandler(sendErrorPage);

  async function getWebCard({ params }: FastifyRequest<CardRoute>): Promise<WebCard> {
    const parsedCode = parseCode(params.shareToken);
    const webCard = parsedCode && (await findWebCard(context, parsedCode.code));
    if (!webCard) throw createCodeExpiredError();
    return webCard;
  }

  app.get<CardRoute>("/p/:shareToken", ROUTE_OPTIONS, async (request, reply) => {
    const isSent = request.query.sent !== undefined;
    return sendPage(reply, renderCardPage(await getWebCard(request), { isSent }));
  });

  app.post<CardRoute>("/p/:shareToken", ROUTE_OPTIONS, async (request, reply) => {
    const webCard = await getWebCard(request);
    const { card, shareToken } = webCard;
    const values = readFormValues(request.body);
    const { data: form, error } = detailsFormSchema.safeParse(values);
    if (error) {
      const { fieldErrors } = z.flattenError(error);
      return sendPage(reply.code(400), renderCardPage(webCard, { values, fieldErrors }));
    }
    try {
      await saveDetailsForm(context, { ownerId: card.id, shareToken, ipAddress: request.ip, form });
    } catch (saveError) {
      const { status, message: submitError } = convertToDomainError(saveError, request.log);
      return sendPage(reply.code(status), renderCardPage(webCard, { values, submitError }));
    }
    return reply.redirect(`${buildWebLink("", shareToken)}?sent#reply`, 303);
  });

  app.get<CardRoute>("/cards/:shareToken/vcard", ROUTE_OPTIONS, async (request, reply) => {
    const { card } = await getWebCard(request);
    return reply
      .type("text/vcard; charset=utf-8")
      .headers(FILE_HEADERS)
      .header("content-disposition", `attachment; filename="${buildFileName(card.name)}"`)
      .send(writeVCard({ ...card, notes: card.bio ?? "" }));
  });

  app.get<CardRoute>("/cards/:shareToken/photo", ROUTE_OPTIONS, async (request, reply) => {
    const { photoMediaId } = await getWebCard(request);
    if (!photoMediaId) throw createNotFoundError("photo");
    return reply
      .type("image/jpeg")
      .headers(FILE_HEADERS)
      .send(createReadStream(getMediaPath(context.config, photoMediaId, "thumbnail")));
  });
}
