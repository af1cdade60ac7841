import { convertToE164 } from "@kithline/domain/contacts/phones";

export type Channel = "call" | "sms" | "email" | "whatsapp" | "telegram";

/** Returns `null` when `address` is not a number that `channel` can use. */
export function buildChannelUrl(
  channel: Channel,
  address: string,
  region: string | null,
): string | null {
  if (channel === "email") return `mailto:${address.split("@").map(encodeURIComponent).join("@")}`;

  const internationalNumber = convertToE164(address, region);
  if (channel === "whatsapp")
    return internationalNumber && `whatsapp://send?phone=${internationalNumber.slice(1)}`;
  if (channel === "telegram")
    return internationalNumber && `tg://resolve?phone=${internationalNumber.slice(1)}`;

  // Only the first run of digits is dialled, so that an extension does not join the number.
  const number =
    internationalNumber ?? /\+?\d[\d\s().-]*/.exec(address)?.[0].replace(/[^+\d]/g, "");
  return number ? `${channel === "call" ? "tel" : "sms"}:${number}` : null;
}
