import type * as z from "zod";
import { createValidationError } from "../errors";

/** One REST endpoint. The server validates with it and the app is typed from it. */
export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** Omitted when the route answers 204. */
  response?: z.ZodType;
  /** Callable without a session. */
  isPublic?: true;
  /** Raises the body limit to `LIMITS.bulkBodyBytes`. */
  isBulk?: true;
}

type PartInput<R, Part extends string> =
  R extends Record<Part, infer Schema extends z.ZodType> ? z.input<Schema> : object;
type PartOutput<R, Part extends string> =
  R extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : object;

/** Path parameters, query and body as one flat object. */
export type RouteInput<R> = PartInput<R, "params"> & PartInput<R, "query"> & PartInput<R, "body">;

export type ParsedInput<R> = PartOutput<R, "params"> &
  PartOutput<R, "query"> &
  PartOutput<R, "body">;

export type RouteResponse<R> = R extends { response: infer Schema extends z.ZodType }
  ? z.output<Schema>
  : void;

function getFirstIssueMessage(error: z.ZodError): string {
  return error.issues[0]?.message ?? error.message;
}

/** Validates flat `input` as the server will. Throws a `DomainError` for the first problem. */
export function parseRouteInput<R extends Route>(route: R, input: unknown): ParsedInput<R> {
  const parsedInput = {};
  for (const schema of [route.params, route.query, route.body]) {
    const result = schema?.safeParse(input);
    if (result?.error) throw createValidationError(getFirstIssueMessage(result.error));
    Object.assign(parsedInput, result?.data);
  }
  return parsedInput as ParsedInput<R>;
}
