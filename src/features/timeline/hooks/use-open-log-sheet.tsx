import type { Contact } from "@kithline/domain/contacts/contact";
import { useDrawer } from "core/drawer/use-drawer";
import { LogSheet } from "../components/LogSheet";

export function useOpenLogSheet(): (contacts: readonly Contact[]) => void {
  const { openDrawer } = useDrawer();
  return (contacts) => openDrawer(<LogSheet initialContacts={contacts} />);
}
