import BellIcon from "lucide-react-native/icons/bell";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactNode, useMemo } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import type { PageProps } from "core/navigation/routes";
import { EmptyState } from "shared/components/EmptyState";
import { FillScrollView } from "shared/components/FillScrollView";
import { IconButton } from "shared/components/IconButton";
import { List } from "shared/components/List";
import { Page } from "shared/components/Page";
import { PillTabs } from "shared/components/PillTabs";
import { SkeletonList } from "shared/components/Skeleton";
import { Row } from "shared/components/Stack";
import { useNow } from "shared/hooks/use-now";
import { selectAreRemindersLoading, selectFinishedReminders } from "store/reminders/selectors";
import { useAppSelector } from "store/use-store";
import { AddReminderButton } from "../components/AddReminderButton";
import { NewReminderSheet } from "../components/ReminderFormSheets";
import { ReminderRow } from "../components/ReminderRow";
import { useAgenda } from "../hooks/use-agenda";
import { REMINDER_LISTS } from "../reminder-lists";

export function RemindersPage({ route, navigation }: PageProps<"Reminders">): ReactNode {
  const { openDrawer } = useDrawer();
  const now = useNow();
  const isLoading = useAppSelector(selectAreRemindersLoading);
  const finished = useAppSelector(selectFinishedReminders);
  const { overdue, today, upcoming } = useAgenda(now);
  const due = useMemo(() => overdue.reminders.concat(today.reminders), [overdue, today]);
  const list = REMINDER_LISTS.find(({ value }) => value === route.params.list) ?? REMINDER_LISTS[0];
  const reminders = { due, upcoming: upcoming.reminders, finished }[list.value];

  function renderList(): ReactNode {
    if (isLoading) return <SkeletonList />;
    if (reminders.length === 0) {
      return (
        <FillScrollView>
          <EmptyState icon={BellIcon} title={list.emptyTitle} message={list.emptyMessage}>
            <AddReminderButton />
          </EmptyState>
        </FillScrollView>
      );
    }
    return (
      <List
        key={list.value}
        data={reminders}
        extraData={now}
        keyExtractor={(reminder) => reminder.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <ReminderRow reminder={item} now={now} />}
      />
    );
  }

  const addReminder = (): void => openDrawer(<NewReminderSheet />);
  return (
    <Page
      title="Reminders"
      right={<IconButton icon={PlusIcon} label="New reminder" onPress={addReminder} />}
    >
      <Row gutter>
        <PillTabs
          label="Reminders"
          options={REMINDER_LISTS}
          value={list.value}
          onChange={(value) => navigation.setParams({ list: value })}
        />
      </Row>
      {renderList()}
    </Page>
  );
}
