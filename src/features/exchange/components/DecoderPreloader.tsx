import { contactCollection } from "@kithline/domain/contacts/contact";
import { useIsLoading } from "store/records/use-records";
import { useCodeDecoder } from "../hooks/use-code-decoder";

/** Loads the decoder after the first screen, so that the first scan needs no signal for it. */
export function DecoderPreloader(): null {
  useCodeDecoder(!useIsLoading(contactCollection));
  return null;
}
