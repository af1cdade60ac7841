import UsersIcon from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Notice } from "shared/components/Notice";
import { useDebouncedValue } from "shared/hooks/use-debounced-value";
import { formatList } from "shared/utils/format";
import type { ContactFormValues } from "../contact-form";
import { useDuplicateMatches } from "../hooks/use-duplicate-matches";

interface DuplicateWarningProps {
  /** The id that the new contact is saved under, so that it does not match itself. */
  contactId: string;
  values: ContactFormValues;
}

export function DuplicateWarning({ contactId, values }: DuplicateWarningProps): ReactNode {
  const { openPage } = useAppNavigation();
  const { name, phones: otherPhones, emails: otherEmails, socialLinks } = useDebouncedValue(values);
  const matches = useDuplicateMatches({ name, otherPhones, otherEmails, socialLinks });
  const match = matches.find(({ person }) => person.id !== contactId);
  if (!match) return null;

  const { person, reasons } = match;
  return (
    <Notice
      tone="amber"
      icon={UsersIcon}
      message={`${person.name} is already saved with this ${formatList(reasons)}.`}
      action={{ label: "View", onPress: () => openPage("Contact", { contactId: person.id }) }}
    />
  );
}
