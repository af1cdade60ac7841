import type { AddressBook } from "core/services/transfer-services";

export const addressBook: AddressBook | null = null;
