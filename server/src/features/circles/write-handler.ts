import type { Route, RouteResponse } from "@kithline/domain/api/route";
import type { MemberRequest, RouteHandler } from "../../http/route-handler";
import { runWrite, type Write } from "../../sync/write";

/** Serves a write that needs the server's answer, so has no command, in one transaction. */
export function handleWrite<R extends Route>(
  route: R,
  execute: (request: MemberRequest<R> & Write) => Promise<RouteResponse<R>>,
): RouteHandler {
  return {
    route,
    handle: (request: MemberRequest<R>) =>
      runWrite(request, [request.userId], (write) => execute({ ...request, ...write })),
  };
}
