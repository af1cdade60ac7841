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

interface RouteCaseOptions {
  /** For a route whose purpose is to deliver something to the owner, such as a share-back. */
  changesOwnerData?: boolean;
}

export interface RouteCase extends RouteCaseOptions {
  route: Route;
  /** A public route must give the same status without a session. Any other must give 401. */
  outsiderStatus: number;
  buildInput(context: RouteCaseContext): object | Promise<object>;
}

/** `buildInput` creates the owner's records, and returns the input that points the route at them. */
export function defineRouteCase<R extends Route>(
  route: R,
  outsiderStatus: number,
  buildInput: (context: RouteCaseContext) => RouteInput<R> | Promise<RouteInput<R>>,
  options?: RouteCaseOptions,
): RouteCase {
  return { route, outsiderStatus, buildInput, ...options };
}
