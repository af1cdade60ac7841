import type { ContactFile } from "@kithline/domain/formats/contact-file";
import type { FieldValue } from "@kithline/domain/formats/field-value";

export interface PickedDocument extends ContactFile {
  fileName: string;
}

export interface DocumentPicker {
  /** Resolves to `null` on cancel. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface AddressBook {
  /** Asks for permission. Resolves to each person's values, or to `null` when it is denied. */
  readPeople(): Promise<FieldValue[][] | null>;
}

export interface TransferServices {
  documentPicker: DocumentPicker;
  /** `null` in a browser. */
  addressBook: AddressBook | null;
}
