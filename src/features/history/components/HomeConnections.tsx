import { joinNonEmpty } from "@kithline/domain/text";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { layout, spacing } from "core/theme/theme";
import { Avatar } from "shared/components/Avatar";
import { Icon } from "shared/components/Icon";
import { Panel } from "shared/components/Panel";
import { PersonRow } from "shared/components/PersonRow";
import { SectionHeading } from "shared/components/SectionHeading";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useNow } from "shared/hooks/use-now";
import { formatDate } from "shared/utils/dates";
import { getFirstName } from "shared/utils/format";
import { selectActiveContacts } from "store/records/selectors";
import { useAppSelector } from "store/use-store";
import { listAnniversaryContacts, listNewestContacts } from "../home-highlights";

const RECENT_COUNT = 5;
const ANNIVERSARY_COUNT = 2;

export function HomeConnections(): ReactNode {
  const { openPage } = useAppNavigation();
  const now = useNow();
  const contacts = useAppSelector(selectActiveContacts);
  const recentContacts = useMemo(() => listNewestContacts(contacts, RECENT_COUNT), [contacts]);
  const anniversaryContacts = useMemo(
    () => listNewestContacts(listAnniversaryContacts(contacts, now), ANNIVERSARY_COUNT),
    [contacts, now],
  );
  if (contacts.length === 0) return null;

  return (
    <Column>
      <SectionHeading
        title="Recent connections"
        action={{ label: "History", onPress: () => openPage("History") }}
      />
      <Row align="flex-start" style={styles.people}>
        {recentContacts.map((contact) => (
          <Touchable
            key={contact.id}
            aria-label={`Open ${contact.name}`}
            style={styles.person}
            onPress={() => openPage("Contact", { contactId: contact.id })}
          >
            <Avatar person={contact} size={48} />
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {getFirstName(contact.name)}
            </Text>
          </Touchable>
        ))}
      </Row>
      {anniversaryContacts.length > 0 && (
        <Panel isPadded={false} style={styles.anniversaries}>
          {anniversaryContacts.map((contact) => (
            <PersonRow
              key={contact.id}
              person={contact}
              title={`A year ago you met ${getFirstName(contact.name)}`}
              subtitle={joinNonEmpty([contact.place, formatDate(contact.connectedAt)], " · ")}
              trailing={<Icon icon={ChevronRightIcon} color="hint" />}
              hasDivider={contact !== anniversaryContacts.at(-1)}
              onPress={() => openPage("Contact", { contactId: contact.id })}
            />
          ))}
        </Panel>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  people: { paddingHorizontal: spacing.xs },
  person: { width: `${100 / RECENT_COUNT}%`, alignItems: "center", gap: spacing.xs },
  anniversaries: { marginHorizontal: layout.gutter, marginTop: spacing.lg },
});
