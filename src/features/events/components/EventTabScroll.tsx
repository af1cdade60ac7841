import type { EventRecord } from "@kithline/domain/events/event";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "core/theme/theme";

export interface EventTabProps {
  event: EventRecord;
  /** The event's details and tabs, which scroll away with the tab's content. */
  header: ReactNode;
}

export function EventTabScroll({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {header}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingBottom: spacing.xxl } });
