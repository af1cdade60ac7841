import type { Contact } from "@kithline/domain/contacts/contact";
import MessageSquareIcon from "lucide-react-native/icons/message-square";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { MessengerSheet } from "features/timeline";
import { Button } from "shared/components/Button";

export function MessageButton({ contact }: { contact: Contact }): ReactNode {
  const { openDrawer } = useDrawer();
  return (
    <Button
      fill
      icon={MessageSquareIcon}
      label="Message"
      onPress={() => openDrawer(<MessengerSheet contact={contact} />)}
    />
  );
}
