// Instants are UTC strings in `Date.prototype.toISOString` format, so they compare as text.

export function getEarlierInstant(first: string, second: string): string {
  return first < second ? first : second;
}

export function getLaterInstant(first: string | null, second: string | null): string | null {
  if (first === null || second === null) return first ?? second;
  return first > second ? first : second;
}

export function compareNewestFirst(first: string, second: string): number {
  if (first === second) return 0;
  return first > second ? -1 : 1;
}
