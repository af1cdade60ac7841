import type { Contact } from "@kithline/domain/contacts/contact";
import type { ReactNode } from "react";
import { Badge } from "shared/components/Badge";
import { useWaitingScans } from "../hooks/use-unsent-scans";

export function WaitingBadge({ contact }: { contact: Contact }): ReactNode {
  const isWaiting = useWaitingScans().some((entry) => entry.input.contactId === contact.id);
  return isWaiting && <Badge tone="amber" label="Waiting for their card" />;
}
