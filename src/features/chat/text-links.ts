import { isValidEmail } from "@kithline/domain/validation";

export interface TextSegment {
  text: string;
  url?: string;
}

const WORD_PATTERN = /[^\s<>"“‘'([][^\s<>"]*/g;
const WEB_ADDRESS_PATTERN = /^(https?:\/\/|www\.)[^/.]/i;
const TRAILING_PUNCTUATION = ".,;:!?'’”]";

/** Drops the punctuation that ends a sentence, but not a bracket that the address itself opened. */
function trimPunctuation(word: string): string {
  let surplusBracketCount = word.split(")").length - word.split("(").length;
  let endIndex = word.length;
  for (; endIndex > 0; endIndex -= 1) {
    const character = word.charAt(endIndex - 1);
    if (character === ")" && surplusBracketCount > 0) surplusBracketCount -= 1;
    else if (!TRAILING_PUNCTUATION.includes(character)) break;
  }
  return word.slice(0, endIndex);
}

function buildLinkUrl(word: string): string | undefined {
  const prefix = WEB_ADDRESS_PATTERN.exec(word)?.[1]?.toLowerCase();
  if (prefix === "www.") return `https://${word}`;
  // Android matches a scheme by case, and keyboards capitalize the start of a message.
  if (prefix) return prefix + word.slice(prefix.length);
  if (!isValidEmail(word)) return undefined;
  return `mailto:${encodeURIComponent(word).replace("%40", "@")}`;
}

/** Splits `text` around its web and email addresses. No other scheme becomes a link. */
export function splitTextByLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let plainStartIndex = 0;
  for (const match of text.matchAll(WORD_PATTERN)) {
    const word = trimPunctuation(match[0]);
    const url = buildLinkUrl(word);
    if (!url) continue;
    segments.push({ text: text.slice(plainStartIndex, match.index) }, { text: word, url });
    plainStartIndex = match.index + word.length;
  }
  segments.push({ text: text.slice(plainStartIndex) });
  return segments.filter((segment) => segment.text !== "");
}
