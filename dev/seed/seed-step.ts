import type { ServerContext } from "@kithline/server/context";
import { DateTime } from "luxon";
import type { ApiMember } from "../api-member";
import type { TestAccountName } from "../test-accounts";

export type SeedMembers = Record<TestAccountName, ApiMember>;

export type SeedStep = (members: SeedMembers, context: ServerContext) => Promise<void>;

/** A negative `dayCount` gives a day in the future. */
export function getInstantDaysAgo(dayCount: number, hour = 10, minute = 0): string {
  return DateTime.now()
    .minus({ days: dayCount })
    .startOf("day")
    .set({ hour, minute })
    .toUTC()
    .toISO();
}
