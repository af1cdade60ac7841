import { expect, test } from "vitest";
import { buildAppLink, buildWebLink, formatCode, generateCode, parseCode } from "./codes";
import { createCodeSchema } from "./schemas";

const CODE = "PQM3V8ZKT1XWC7PY0";

test("each random byte maps evenly onto the 32 characters", () => {
  const characters = Array.from({ length: 256 }, (_, byte) =>
    generateCode("profile", (count) => new Uint8Array(count).fill(byte)).charAt(1),
  );
  expect(characters.join("")).toBe("0123456789ABCDEFGHJKMNPQRSTVWXYZ".repeat(8));
});

test.each(["profile", "ticket", "circle", "event"] as const)(
  "every form of a %s code parses",
  (kind) => {
    const code = generateCode(kind, (count) =>
      Uint8Array.from({ length: count }, (_, index) => index * 7),
    );
    expect(code).toHaveLength(17);
    for (const text of [
      code,
      formatCode(code),
      buildAppLink(code),
      buildWebLink("https://a.example", code),
    ]) {
      expect(parseCode(text)).toEqual({ kind, code });
    }
  },
);

test("a code is shown in groups of four", () => {
  expect(formatCode(CODE)).toBe("P-QM3V-8ZKT-1XWC-7PY0");
});

test.each([
  " p qm3v 8zkt 1xwc 7py0\n",
  "P\u2013QM3V\u20148ZKT-1XWC-7PY0",
  "P-QM3V-8ZKT-lXWC-7PYO",
  `APP://P/${CODE}`,
  `https://a.example/p/${CODE}/?utm_source=mail#top`,
])("%j is read as the same code", (text) => {
  expect(parseCode(text)?.code).toBe(CODE);
});

test.each([
  "",
  CODE.slice(0, -1),
  `${CODE}0`,
  `X${CODE.slice(1)}`,
  CODE.replace("Q", "U"),
  `app://t/${CODE}`,
])("%j is not a code", (text) => {
  expect(parseCode(text)).toBeNull();
});

test("a schema refuses a code of another kind", () => {
  expect(() => createCodeSchema("ticket").parse(CODE)).toThrow(
    "That isn't a Kithline ticket code.",
  );
});
