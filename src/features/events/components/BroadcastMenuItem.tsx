import { isActiveTicket, type Ticket, ticketCollection } from "@kithline/domain/events/ticket";
import { LIMITS } from "@kithline/domain/limits";
import { splitIntoChunks } from "@kithline/domain/objects";
import { joinNonEmpty } from "@kithline/domain/text";
import MegaphoneIcon from "lucide-react-native/icons/megaphone";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { MenuItem } from "shared/components/MenuItem";
import { Sheet } from "shared/components/Sheet";
import { formatCount } from "shared/utils/format";
import { useRecordsBy } from "store/records/use-records";

const LABEL = "Message ticket holders";

/** Opens the broadcast composer. More holders than one broadcast takes are offered in groups. */
export function BroadcastMenuItem({ eventId }: { eventId: string }): ReactNode {
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const activeTickets = useRecordsBy(ticketCollection, "eventId", eventId).filter(isActiveTicket);
  const tickets = activeTickets.filter((ticket) => ticket.holderUserId ?? ticket.contactId);
  const linkCount = activeTickets.length - tickets.length;
  if (tickets.length === 0) return null;

  function openComposer(group: readonly Ticket[]): void {
    openPage("Broadcast", {
      members: group.flatMap(({ holderUserId: id, holderName: name }) => (id ? { id, name } : [])),
      contactIds: group.flatMap(({ holderUserId, contactId }) =>
        holderUserId ? [] : (contactId ?? []),
      ),
    });
  }

  function chooseRecipients(): void {
    if (tickets.length <= LIMITS.broadcastRecipients) return openComposer(tickets);
    const collator = new Intl.Collator();
    const sortedTickets = [...tickets].sort((first, second) =>
      collator.compare(first.holderName, second.holderName),
    );
    const description = `A broadcast goes to at most ${LIMITS.broadcastRecipients} people, so send one to each group.`;
    openDrawer(
      <Sheet isList title={LABEL} description={description}>
        {splitIntoChunks(sortedTickets, LIMITS.broadcastRecipients).map((group, index) => (
          <MenuItem
            key={index}
            icon={MegaphoneIcon}
            label={`Group ${index + 1}`}
            description={joinNonEmpty([group[0]?.holderName, group.at(-1)?.holderName], " to ")}
            onPress={() => openComposer(group)}
          />
        ))}
      </Sheet>,
    );
  }

  return (
    <MenuItem
      icon={MegaphoneIcon}
      tone="violet"
      label={LABEL}
      description={
        linkCount > 0 ? `Leaves out ${formatCount(linkCount, "guest")} with only a link` : undefined
      }
      onPress={chooseRecipients}
    />
  );
}
