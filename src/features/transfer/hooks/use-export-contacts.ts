import type { Contact } from "@kithline/domain/contacts/contact";
import { buildContactExport, type ExportOptions } from "@kithline/domain/transfer/contact-export";
import { useServices } from "core/services/use-services";
import { createTimeSlicer } from "shared/utils/event-loop";

export function useExportContacts(): (
  contacts: readonly Contact[],
  options: ExportOptions,
) => Promise<void> {
  const { sharing } = useServices();
  return async (contacts, options) =>
    sharing.shareTextFile(await buildContactExport(contacts, options, createTimeSlicer()));
}
