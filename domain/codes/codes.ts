export type CodeKind = "profile" | "ticket" | "circle" | "event";

export interface ParsedCode {
  kind: CodeKind;
  /** The kind's letter and 16 Crockford base32 characters, without separators. */
  code: string;
}

const KIND_LETTERS: Record<CodeKind, string> = {
  profile: "P",
  ticket: "T",
  circle: "C",
  event: "E",
};
const CODE_KINDS = Object.keys(KIND_LETTERS) as CodeKind[];
const CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const RANDOM_CHARACTER_COUNT = 16;
const RANDOM_PART_PATTERN = new RegExp(`^[${CROCKFORD_ALPHABET}]{${RANDOM_CHARACTER_COUNT}}$`);
const LINK_PATTERN = /\/([a-z])\/([^/?#]+)\/?(?:[?#].*)?$/i;
const MAX_INPUT_LENGTH = 500;

export const CODE_PATH_PREFIXES = CODE_KINDS.map((kind) => `/${KIND_LETTERS[kind].toLowerCase()}/`);

/** Generates a code with 80 random bits: five from each of 16 random bytes. */
export function generateCode(
  kind: CodeKind,
  getRandomBytes: (byteCount: number) => Uint8Array,
): string {
  const characters = Array.from(getRandomBytes(RANDOM_CHARACTER_COUNT), (byte) =>
    CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length),
  );
  return KIND_LETTERS[kind] + characters.join("");
}

/** Formats a code for reading aloud or typing, as `P-QM3V-8ZKT-1XWC-7PYD`. */
export function formatCode(code: string): string {
  return code.charAt(0) + code.slice(1).replace(/.{4}/g, "-$&");
}

export function buildAppLink(code: string): string {
  return `app://${buildCodePath(code)}`;
}

/** Other apps can claim the `app` scheme too, so a link that must reach Kithline uses its own. */
export function buildLaunchLink(code: string): string {
  return `kithline://${buildCodePath(code)}`;
}

export function buildWebLink(publicUrl: string, code: string): string {
  return `${publicUrl}/${buildCodePath(code)}`;
}

function buildCodePath(code: string): string {
  return `${code.charAt(0).toLowerCase()}/${code}`;
}

/** Parses a bare code, an app link or a web link. Returns `null` for any other text. */
export function parseCode(text: string): ParsedCode | null {
  if (text.length > MAX_INPUT_LENGTH) return null;
  const [, pathLetter, linkedCode] = LINK_PATTERN.exec(text.trim()) ?? [];
  const characters = (linkedCode ?? text).replace(/[\s\u2010-\u2015-]/g, "").toUpperCase();
  const letter = characters.charAt(0);
  const randomPart = characters.slice(1).replace(/O/g, "0").replace(/[IL]/g, "1");
  const kind = CODE_KINDS.find((candidate) => KIND_LETTERS[candidate] === letter);

  if (!kind || !RANDOM_PART_PATTERN.test(randomPart)) return null;
  if (pathLetter && pathLetter.toUpperCase() !== letter) return null;
  return { kind, code: letter + randomPart };
}
