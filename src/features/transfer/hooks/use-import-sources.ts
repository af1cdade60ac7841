import { createValidationError } from "@kithline/domain/errors";
import { type ImportSource, readContactFile } from "@kithline/domain/formats/contact-file";
import { buildReadEntry, type ReadEntry } from "@kithline/domain/formats/read-entry";
import { useState } from "react";
import type { AddressBook } from "core/services/transfer-services";
import { useServices } from "core/services/use-services";
import { showErrorToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { createTimeSlicer } from "shared/utils/event-loop";

export interface ChosenSource {
  name: string;
  source: ImportSource;
  /** A file is usually wanted whole. From the address book, people are picked. */
  selectsNewPeople: boolean;
}

interface ImportSources {
  chooseFile: () => void;
  /** `null` in a browser. */
  chooseAddressBook: (() => void) | null;
  isReading: boolean;
  isAccessDenied: boolean;
  errorMessage: string | undefined;
}

export function useImportSources(onChosen: (chosen: ChosenSource) => void): ImportSources {
  const { documentPicker, addressBook } = useServices();
  const [isAccessDenied, setIsAccessDenied] = useState(false);
  const reading = useAsyncAction((readSource: () => Promise<void>) => readSource());

  async function pickFile(): Promise<void> {
    const file = await documentPicker.pickDocument();
    if (!file) return;
    reading.run(async () => {
      const source = await readContactFile(file, createTimeSlicer());
      onChosen({ name: file.fileName, source, selectsNewPeople: true });
    });
  }

  async function readAddressBook({ readPeople }: AddressBook): Promise<void> {
    const people = await readPeople();
    setIsAccessDenied(!people);
    if (!people) return;
    if (people.length === 0) {
      throw createValidationError("Your phone has no contacts that Kithline is allowed to see.");
    }
    const yieldIfDue = createTimeSlicer();
    const entries: ReadEntry[] = [];
    for (const values of people) {
      entries.push(buildReadEntry(`Contact ${entries.length + 1}`, values));
      await yieldIfDue();
    }
    onChosen({ name: "Phone contacts", source: { entries }, selectsNewPeople: false });
  }

  return {
    chooseFile: () => void pickFile().catch(showErrorToast),
    chooseAddressBook: addressBook && (() => reading.run(() => readAddressBook(addressBook))),
    isReading: reading.isPending,
    isAccessDenied,
    errorMessage: reading.errorMessage,
  };
}
