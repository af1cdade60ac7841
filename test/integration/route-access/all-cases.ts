import type { RouteCase } from "./route-case";

export const routeCases = Object.values(
  import.meta.glob<RouteCase[]>("./*.cases.ts", { eager: true, import: "cases" }),
).flat();
