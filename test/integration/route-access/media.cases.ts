import * as z from "zod";
import { createImage, uploadFile } from "../../support/test-media";
import { defineRouteCase } from "./route-case";

export const cases = [
  defineRouteCase({ method: "POST", path: "/media", summary: "" }, 400, () => ({})),
  defineRouteCase(
    { method: "GET", path: "/media/:id", summary: "", isPublic: true, query: z.looseObject({}) },
    404,
    async ({ owner, outsider }) => {
      const url = new URL((await uploadFile(owner, await createImage().toBuffer())).url);
      const signature = url.searchParams.get("signature");
      return { id: url.pathname.split("/").at(-1), viewer: outsider.id, signature };
    },
  ),
];
