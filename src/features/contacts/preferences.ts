import type { Preference } from "store/preferences/slice";
import type { ContactOrder } from "store/search/contact-order";

export const CONTACT_ORDER: Preference<ContactOrder> = {
  key: "contactOrder",
  defaultValue: "name",
};

/** The `DuplicatePair` keys that were marked as different people. */
export const DISMISSED_DUPLICATES: Preference<readonly string[]> = {
  key: "dismissedDuplicates",
  defaultValue: [],
};
