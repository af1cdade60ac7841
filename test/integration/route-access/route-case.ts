import type { Route, RouteInput } from "@kithline/domain/api/route";
import type { ApiMember } from "../../../dev/api-member";
import type { TestServer } from "../../support/test-server";

/** Put this in the owner's private fields. No response to the outsider may contain it. */
export const PRIVATE_TEXT = "private-7c1f";

export interface RouteCaseContext {
  server: TestServer;
  owner: ApiMember;
  outsider: ApiMember;
}

export interface RouteCase {
  route: Route;
  outsiderStatus: number;
  buildInput(context: RouteCaseContext): object | Promise<object>;
}

/** `buildInput` creates the owner's records, and returns the input that points the route at them. */
export function defineRouteCase<R extends Route>(
  route: R,
  outsiderStatus: number,
  buildInput: (context: RouteCaseContext) => RouteInput<R> | Promise<RouteInput<R>>,
): RouteCase {
  return { route, outsiderStatus, buildInput };
}
