import { IANAZone } from "luxon";
import type { RecordTransaction } from "../sync/record-transaction";
import { userCollection } from "./user";

/** Another device saved the zone's name, and this device's `Intl` may know only an alias of it. */
export async function getOwnerTimeZone(records: RecordTransaction): Promise<string> {
  const timeZone = (await records.get(userCollection, records.ownerId))?.timeZone ?? "UTC";
  return IANAZone.create(timeZone).isValid ? timeZone : "system";
}
