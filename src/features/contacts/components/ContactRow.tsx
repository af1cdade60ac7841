import type { Contact } from "@kithline/domain/contacts/contact";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { getLastSpokeAt } from "@kithline/domain/timeline/origin";
import type { DateTime } from "luxon";
import { memo, type ReactNode } from "react";
import { Badge } from "shared/components/Badge";
import { PersonRow } from "shared/components/PersonRow";
import { Text } from "shared/components/Text";
import { countDaysSince, formatDuration, formatTimeAgo } from "shared/utils/dates";
import { getDayNumber } from "shared/utils/day-numbers";
import { formatHeadline } from "shared/utils/format";
import { useRecordsBy } from "store/records/use-records";
import { isGoalDue, selectGoalForTarget } from "store/reminders/goal-selectors";
import { explainMatch } from "store/search/match-reason";
import type { SearchQuery } from "store/search/search-text";
import { useAppSelector } from "store/use-store";
import { MatchReasonText } from "./MatchReasonText";

const NEW_CONTACT_DAYS = 2;

function ContactRecency({ contact, now }: { contact: Contact; now: DateTime }): ReactNode {
  const { source, connectedAt } = contact;
  const goal = useAppSelector((state) => selectGoalForTarget(state, contact.id));
  if (goal && isGoalDue(goal, getDayNumber(now.toMillis()))) {
    return <Badge tone="amber" label="Due" />;
  }
  if (source !== "import" && countDaysSince(connectedAt, now) < NEW_CONTACT_DAYS) {
    return <Badge tone="accent" label="New" />;
  }
  const lastSpokeAt = getLastSpokeAt(contact);
  if (!lastSpokeAt) return null;
  const dayCount = countDaysSince(lastSpokeAt, now);
  return (
    <Text
      variant="caption"
      color="hint"
      aria-label={`Last spoke ${formatTimeAgo(lastSpokeAt, now)}`}
    >
      {dayCount > 0 ? formatDuration(dayCount, "short") : "Today"}
    </Text>
  );
}

interface ContactRowProps {
  contact: Contact;
  /** The search that found this contact. The row then says why it matched. */
  query: SearchQuery | null;
  now: DateTime;
  /** When set, the row is a checkbox. */
  isSelected: boolean | undefined;
  onPress: (contactId: string) => void;
  onLongPress: (contactId: string) => void;
}

export const ContactRow = memo(function ContactRow({
  contact,
  query,
  now,
  isSelected,
  onPress,
  onLongPress,
}: ContactRowProps): ReactNode {
  const entries = useRecordsBy(timelineCollection, "contactId", contact.id);
  const reason = query && explainMatch(contact, entries, query);
  return (
    <PersonRow
      person={contact}
      subtitle={reason ? <MatchReasonText reason={reason} /> : formatHeadline(contact)}
      trailing={<ContactRecency contact={contact} now={now} />}
      isSelected={isSelected}
      onPress={() => onPress(contact.id)}
      onLongPress={() => onLongPress(contact.id)}
    />
  );
});
