import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/min";

/** Returns `phone` in E.164 form, or `null` when it cannot be a number in `region`. */
export function convertToE164(phone: string, region: string | null): string | null {
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  const phoneNumber = parsePhoneNumberFromString(phone, defaultCountry);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** A phone is saved as typed, so a doubtful one gets a warning and never an error. */
export function getPhoneWarning(phone: string, region: string | null): string | undefined {
  if (!phone.trim() || convertToE164(phone, region)) return undefined;
  return "This doesn't look like a full number. It will be saved as typed.";
}
