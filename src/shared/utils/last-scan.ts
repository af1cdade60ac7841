import { parseCode } from "@kithline/domain/codes/codes";

// A code sheet opens for a scan and for a link alike. This lets it tell them apart.

let lastScannedText: string | null = null;

export function setLastScannedText(text: string | null): void {
  lastScannedText = text;
}

export function isLastScannedCode(code: string): boolean {
  return lastScannedText !== null && parseCode(lastScannedText)?.code === code;
}
