import { buildWebLink } from "@kithline/domain/codes/codes";

/** Sends a card page's "Send your details back" form, as a browser without JavaScript does. */
export function postDetailsForm(
  serverUrl: string,
  shareToken: string,
  fields: Record<string, string>,
): Promise<Response> {
  return fetch(buildWebLink(serverUrl, shareToken), {
    method: "POST",
    body: new URLSearchParams(fields),
  });
}
