import * as z from "zod";
import { createPageSchema, pageQuerySchema } from "../api/pagination";
import type { Route } from "../api/route";
import { idParamsSchema } from "../validation";
import { circleMemberSchema } from "./member";

export const circleRoutes = {
  listMembers: {
    method: "GET",
    path: "/circles/:id/members",
    summary: "List a circle's members by name, owner first. Only the owner lists those who wait",
    params: idParamsSchema,
    query: pageQuerySchema.extend({
      status: z.enum(["active", "invited", "requested"]).default("active"),
    }),
    response: createPageSchema(circleMemberSchema),
  },
} satisfies Record<string, Route>;
