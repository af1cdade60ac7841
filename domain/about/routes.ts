import * as z from "zod";
import type { Route } from "../api/route";

export const PRIVACY_PAGE_PATH = "/privacy";

export const aboutRoutes = {
  getAbout: {
    method: "GET",
    path: "/about",
    summary: "Get this server's support address",
    isPublic: true,
    response: z.object({ supportEmail: z.string().nullable() }),
  },
} satisfies Record<string, Route>;
