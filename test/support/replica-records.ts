import { allCollections } from "@kithline/domain/registry";
import type { SyncedRecord } from "@kithline/domain/sync/collection";
import type { ApiMember } from "../../dev/api-member";
import { readWholeFeed } from "./server-state";
import type { TestDevice } from "./test-device";

function indexRecords(groups: { collection: string; records: readonly SyncedRecord[] }[]) {
  return Object.fromEntries(
    groups.flatMap(({ collection, records }) =>
      records.map((record) => [`${collection}/${record.id}`, record]),
    ),
  );
}

/** Every record that the device shows, keyed by `<collection>/<id>`. */
export function readDeviceRecords(device: TestDevice) {
  return indexRecords(
    allCollections.map((item) => ({ collection: item.name, records: device.listRecords(item) })),
  );
}

/** Every record in the member's feed, keyed as in `readDeviceRecords`. */
export async function fetchServerRecords(member: ApiMember) {
  return indexRecords(await readWholeFeed(member));
}
