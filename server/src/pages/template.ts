import { Eta } from "eta";

const eta = new Eta();

/** Compiles an Eta template once. `<%= %>` escapes its value; `<%~ %>` is for our own markup only. */
export function compileTemplate<Data extends object>(source: string): (data: Data) => string {
  const template = eta.compile(source);
  return (data) => eta.render(template, data);
}
