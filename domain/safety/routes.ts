import * as z from "zod";
import type { Route } from "../api/route";
import { idParamsSchema, idSchema, nameSchema } from "../validation";
import { REPORT_TARGET_TYPES, reportFormSchema } from "./report";

const memberParamsSchema = z.object({ memberId: idSchema });

export const safetyRoutes = {
  blockMember: {
    method: "PUT",
    path: "/blocks/:memberId",
    summary: "Block a member, and list them under `name` in my block list",
    params: memberParamsSchema,
    body: z.object({ name: nameSchema }),
  },
  unblockMember: {
    method: "DELETE",
    path: "/blocks/:memberId",
    summary: "Unblock a member",
    params: memberParamsSchema,
  },
  createReport: {
    method: "PUT",
    path: "/reports/:id",
    summary: "Report a member, a message or a post",
    params: idParamsSchema,
    body: reportFormSchema.extend({ targetType: z.enum(REPORT_TARGET_TYPES), targetId: idSchema }),
  },
} satisfies Record<string, Route>;
