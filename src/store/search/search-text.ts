import { foldText } from "@kithline/domain/text";

// Whitespace and punctuation. Unicode property classes are much slower without a JIT.
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~¡«·»¿\u2010-\u2027\u3001\u3002]+/;
// Thai, Lao, kana and ideographs put no spaces between words, and Korean names have none.
const UNSPACED_SCRIPT = /^[\u0e00-\u0eff\u1100-\u11ff\u3040-\u9fff]/;
const PHONE_QUERY = /^[\d\s()+.-]+$/;
const MIN_PHONE_DIGITS = 3;
const SUBSCRIBER_DIGITS = 9;

export interface SearchQuery {
  /** Folded words. Each must start a word of the contact. */
  terms: string[];
  /** Set when the query can be part of a phone number. */
  phoneDigits: string | null;
}

export function splitWords(text: string): string[] {
  return foldText(text).split(WORD_SEPARATORS).filter(Boolean);
}

/**
 * Marks the start of a folded word with a capital letter, or with a space where there is none.
 * `includes` skips to its pattern's first character, and one capital is far rarer than a space.
 */
function markWordStart(word: string): string {
  const initial = word.charAt(0);
  return initial >= "a" && initial <= "z" ? initial.toUpperCase() + word.slice(1) : ` ${word}`;
}

/** Joins the distinct folded words of `values` into the text that `buildPattern` searches. */
export function buildSearchText(values: readonly (string | null)[]): string {
  return Array.from(new Set(splitWords(values.join(" "))), markWordStart).join("");
}

/** Returns the substring that a search text contains when one of its words matches `term`. */
export function buildPattern(term: string): string {
  return UNSPACED_SCRIPT.test(term) ? term : markWordStart(term);
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, "");
}

export function parseQuery(text: string): SearchQuery {
  // Without its trunk or country prefix, a number matches both its national and international form.
  const digits = extractDigits(text)
    .replace(/^0+(?=\d{3})/, "")
    .slice(-SUBSCRIBER_DIGITS);
  const isPhone = PHONE_QUERY.test(text) && digits.length >= MIN_PHONE_DIGITS;
  return { terms: [...new Set(splitWords(text))], phoneDigits: isPhone ? digits : null };
}
