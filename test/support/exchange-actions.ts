import type { RouteInput } from "@kithline/domain/api/route";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { exchangeRoutes } from "@kithline/domain/exchange/routes";
import { type Suggestion, suggestionCollection } from "@kithline/domain/exchange/suggestion";
import { createId } from "@kithline/domain/ids";
import { syncRoutes } from "@kithline/domain/sync/routes";
import { timelineRoutes } from "@kithline/domain/timeline/routes";
import type { ApiMember } from "../../dev/api-member";

type ScanInput = RouteInput<typeof exchangeRoutes.saveScan>;

export function buildScan(scanned: ApiMember, overrides: Partial<ScanInput> = {}): ScanInput {
  const { shareToken } = scanned.user;
  return { id: createId(), shareToken, at: new Date().toISOString(), ...overrides };
}

export function scanMember(scanner: ApiMember, scanned: ApiMember, overrides?: Partial<ScanInput>) {
  return scanner.api.call(exchangeRoutes.saveScan, buildScan(scanned, overrides));
}

export async function listSuggestions({ api }: ApiMember) {
  const { changes } = await api.call(syncRoutes.pullChanges, {});
  const change = changes.find(({ collection }) => collection === suggestionCollection.name);
  return (change?.records ?? []) as Suggestion[];
}

export async function listContacts({ api }: ApiMember) {
  return (await api.call(contactRoutes.listContacts, {})).items;
}

export async function listInteractions({ api }: ApiMember) {
  return (await api.call(timelineRoutes.listInteractions, {})).items;
}
