import type { Contact } from "@kithline/domain/contacts/contact";
import MessageSquareIcon from "lucide-react-native/icons/message-square";
import type { ReactNode } from "react";
import { useMessageContact } from "features/chat";
import { Button } from "shared/components/Button";

export function MessageButton({ contact }: { contact: Contact }): ReactNode {
  const messageContact = useMessageContact();
  return (
    <Button fill icon={MessageSquareIcon} label="Message" onPress={() => messageContact(contact)} />
  );
}
