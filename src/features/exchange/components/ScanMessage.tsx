import type { ComponentProps, ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { Column } from "shared/components/Stack";

/** Drawer content for a scan that adds nobody. */
export function ScanMessage(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { closeDrawer } = useDrawer();
  return (
    <Column gutter>
      <EmptyState {...props} />
      <Button label="OK" onPress={closeDrawer} />
    </Column>
  );
}
