import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme/theme";
import { isOfflineError } from "shared/api/api-errors";
import { Notice } from "shared/components/Notice";
import { Column } from "shared/components/Stack";
import type { SavedListResult } from "../hooks/use-saved-list";

/** Goes above a list, and appears when the items on screen could not be refreshed. */
export function StaleListNotice({ list: { query, items } }: { list: SavedListResult }): ReactNode {
  if (!items || !query.isError || query.isFetchNextPageError) return null;
  const cause = isOfflineError(query.error) ? "Offline" : "Couldn't refresh";
  return (
    <Column gutter style={styles.notice}>
      <Notice
        tone="neutral"
        icon={CloudOffIcon}
        message={`${cause}. Showing a saved copy.`}
        action={{ label: "Retry", onPress: () => void query.refetch() }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: spacing.xs } });
