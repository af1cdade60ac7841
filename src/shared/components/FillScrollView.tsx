import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

/** Lets an empty state fill the page, and scroll when large text makes it taller. */
export function FillScrollView({ children }: { children: ReactNode }): ReactNode {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
