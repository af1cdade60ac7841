import type { Reminder } from "@kithline/domain/reminders/reminder";
import { joinNonEmpty } from "@kithline/domain/text";
import BellIcon from "lucide-react-native/icons/bell";
import CheckIcon from "lucide-react-native/icons/check";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { DateTime } from "luxon";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { layout } from "core/theme/theme";
import { EmptyState } from "shared/components/EmptyState";
import { Icon } from "shared/components/Icon";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow } from "shared/components/ListRow";
import { SectionHeading } from "shared/components/SectionHeading";
import { SkeletonList } from "shared/components/Skeleton";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useNow } from "shared/hooks/use-now";
import type { AgendaSection } from "store/reminders/agenda";
import { getAlertTime } from "store/reminders/due-times";
import { selectAreRemindersLoading, selectHasFinishedReminders } from "store/reminders/selectors";
import { useAppSelector } from "store/use-store";
import { useAgenda } from "../hooks/use-agenda";
import { useReminderSubject } from "../hooks/use-reminder-subject";
import type { ReminderListName } from "../reminder-lists";
import { formatDayAndTime } from "../reminder-text";
import { AddReminderButton } from "./AddReminderButton";
import { NewReminderSheet } from "./ReminderFormSheets";
import { ReminderRow } from "./ReminderRow";

// Home stays quick and its goals stay in reach, however many reminders are due.
const MAX_SECTION_ROW_COUNT = 8;

function ListLink({ label, list }: { label: string; list: ReminderListName }): ReactNode {
  const { openPage } = useAppNavigation();
  return (
    <Touchable onPress={() => openPage("Reminders", { list })}>
      <Row gutter justify="space-between" style={styles.link}>
        <Text variant="small" color="secondary">
          {label}
        </Text>
        <Icon icon={ChevronRightIcon} size={18} color="hint" />
      </Row>
    </Touchable>
  );
}

function DueRows({ reminders, totalCount, now }: AgendaSection & { now: DateTime }): ReactNode {
  const hiddenCount = totalCount - reminders.length;
  return (
    <>
      {reminders.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} now={now} />
      ))}
      {hiddenCount > 0 && <ListLink label={`${hiddenCount.toLocaleString()} more`} list="due" />}
    </>
  );
}

function NextReminderText({ reminder, now }: { reminder: Reminder; now: DateTime }): ReactNode {
  const { title, subtitle } = useReminderSubject(reminder, now);
  const time = formatDayAndTime(getAlertTime(reminder), now);
  // The title of a goal's reminder already names its person or circle.
  return joinNonEmpty([`Next: ${time}`, title, !reminder.goalId && subtitle], " · ");
}

export function HomeReminders(): ReactNode {
  const { openDrawer } = useDrawer();
  const now = useNow();
  const isLoading = useAppSelector(selectAreRemindersLoading);
  const hasFinished = useAppSelector(selectHasFinishedReminders);
  const { overdue, today, upcoming } = useAgenda(now, MAX_SECTION_ROW_COUNT);
  const [nextReminder] = upcoming.reminders;

  if (isLoading) return <SkeletonList rowCount={3} />;
  if (overdue.totalCount + today.totalCount + upcoming.totalCount === 0 && !hasFinished) {
    return (
      <EmptyState
        icon={BellIcon}
        title="No reminders yet"
        message="Set a reminder to follow up with someone, and it will show up here when it is due."
      >
        <AddReminderButton />
      </EmptyState>
    );
  }
  return (
    <Column>
      {overdue.totalCount > 0 && <SectionHeading title="Overdue" />}
      <DueRows {...overdue} now={now} />
      <SectionHeading
        title="Today"
        action={{ label: "Add reminder", onPress: () => openDrawer(<NewReminderSheet />) }}
      />
      <DueRows {...today} now={now} />
      {today.totalCount === 0 && (
        <ListRow
          leading={<IconBadge icon={CheckIcon} tone="accent" />}
          title={overdue.totalCount > 0 ? "Nothing else due today" : "Nothing due today"}
          subtitle={nextReminder && <NextReminderText reminder={nextReminder} now={now} />}
        />
      )}
      <ListLink
        label="Upcoming and finished"
        list={hasFinished && !nextReminder ? "finished" : "upcoming"}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ link: { minHeight: layout.touchTarget } });
