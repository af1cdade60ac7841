import * as z from "zod";
import { type CodeKind, parseCode } from "./codes";

/** Accepts a code in any form that `parseCode` does, and outputs its canonical form. */
export function createCodeSchema(kind: CodeKind): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const parsedCode = parseCode(text);
    if (parsedCode?.kind === kind) return parsedCode.code;
    context.addIssue({ code: "custom", message: `That isn't a Kithline ${kind} code.` });
    return z.NEVER;
  });
}
