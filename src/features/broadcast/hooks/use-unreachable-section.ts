import { deduplicateBy } from "@kithline/domain/objects";
import { showToast } from "shared/components/Toast";
import { useOpenUrl } from "shared/hooks/use-open-url";
import type { UnreachablePerson } from "../audience";
import { buildBccUrl } from "../broadcast-text";
import type { PeopleSection } from "../components/PeopleSections";
import { getRecipientLimitMessage } from "../deliveries";

/** Lists the people who get no direct message, with a hand-off to the mail app. */
export function useUnreachableSection(
  unreachable: readonly UnreachablePerson[],
  text: string,
): PeopleSection {
  const openUrl = useOpenUrl();
  const emails = deduplicateBy(
    unreachable.flatMap(({ email }) => email ?? []),
    (email) => email.toLowerCase(),
  );

  function openMailApp(): void {
    const limitMessage = getRecipientLimitMessage(emails.length);
    if (limitMessage) showToast(limitMessage);
    else void openUrl(buildBccUrl(emails, text), "No email app is set up on this device.");
  }

  return {
    title: "Can't be reached",
    action: emails.length > 0 ? { label: "Email them (Bcc)", onPress: openMailApp } : undefined,
    rows: unreachable.map(({ person, reason }) => ({ person, subtitle: reason })),
  };
}
