import { IDEMPOTENCY_KEY_HEADER } from "@kithline/domain/api/headers";
import type { ParsedInput, Route, RouteResponse } from "@kithline/domain/api/route";
import { LIMITS } from "@kithline/domain/limits";
import type { FastifyInstance, FastifyRequest, FastifySchema } from "fastify";
import * as z from "zod";
import type { MemberContext, ServerContext } from "../context";
import { authenticateRequest, type SessionIdentity } from "../features/accounts/sessions";

export interface RequestDetails<R extends Route> {
  input: ParsedInput<R>;
  ipAddress: string;
  idempotencyKey: unknown;
}

export type MemberRequest<R extends Route> = MemberContext & SessionIdentity & RequestDetails<R>;

type RouteRequest<R extends Route> = R extends { isPublic: true }
  ? ServerContext & RequestDetails<R>
  : MemberRequest<R>;

export interface RouteHandler {
  route: Route;
  /** Also serves the handler as this socket event. */
  socketEvent?: string;
  /** Resolving to `undefined` answers 204. */
  handle(request: ServerContext & RequestDetails<Route>): Promise<unknown>;
}

export function handleRoute<R extends Route>(
  route: R,
  handle: (request: RouteRequest<R>) => Promise<RouteResponse<R>>,
): RouteHandler {
  return { route, handle: handle };
}

const NO_CONTENT_SCHEMA = z.null().describe("No content");

function buildSchema({ summary, params, query, body, response, isPublic }: Route): FastifySchema {
  return {
    summary,
    security: isPublic ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: response ? { 200: response } : { 204: NO_CONTENT_SCHEMA },
  };
}

const identitiesByRequest = new WeakMap<FastifyRequest, SessionIdentity>();

export function registerRouteHandler(
  app: FastifyInstance,
  context: ServerContext,
  handler: RouteHandler,
): void {
  const { route } = handler;
  app.route({
    method: route.method,
    url: route.path,
    schema: buildSchema(route),
    bodyLimit: route.isBulk ? LIMITS.bulkBodyBytes : LIMITS.jsonBodyBytes,
    // Authenticating here refuses a stranger before the body is read.
    async onRequest(request) {
      if (route.isPublic) return;
      identitiesByRequest.set(request, await authenticateRequest(context, request));
    },
    async handler(request, reply) {
      const response = await handler.handle({
        ...context,
        ...identitiesByRequest.get(request),
        // A part without a schema is unvalidated, so it is left out.
        input: {
          ...(route.query && (request.query as object)),
          ...(route.body && (request.body as object)),
          ...(route.params && (request.params as object)),
        },
        ipAddress: request.ip,
        idempotencyKey: request.headers[IDEMPOTENCY_KEY_HEADER],
      });
      reply.header("cache-control", "no-store");
      return reply.code(response === undefined ? 204 : 200).send(response);
    },
  });
}
