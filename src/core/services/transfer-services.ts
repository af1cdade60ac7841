import type { FieldValue } from "@kithline/domain/formats/field-value";

export interface PickedDocument {
  fileName: string;
  /** Known without reading the file. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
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
