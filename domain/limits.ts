const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  nameLength: 80,
  shortTextLength: 120,
  phoneLength: 40,
  emailLength: 254,
  urlLength: 2_000,
  textLength: 4_000,
  notesLength: 20_000,
  valuesPerField: 30,
  contactsPerAccount: 50_000,
  recordsPerBulkWrite: 2_000,
  pageSize: 5_000,
  deletedContactRetentionDays: 30,
  jsonBodyBytes: MEGABYTE,
  bulkBodyBytes: 10 * MEGABYTE,
  imageBytes: 10 * MEGABYTE,
  imageEdgePixels: 2_048,
  videoBytes: 100 * MEGABYTE,
  videoSeconds: 60,
  importFileBytes: 100 * MEGABYTE,
  circleNameLength: 60,
  membersPerCircle: 10_000,
  ticketsPerEvent: 10_000,
  broadcastRecipients: 200,
} as const;

export function formatLimit(limit: number): string {
  return limit.toLocaleString("en-US");
}

export function formatMegabytes(byteCount: number): string {
  return `${Math.round(byteCount / MEGABYTE)} MB`;
}
