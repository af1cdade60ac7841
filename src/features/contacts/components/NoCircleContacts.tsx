import CircleDashedIcon from "lucide-react-native/icons/circle-dashed";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";

export function NoCircleContacts({ circleId }: { circleId: string }): ReactNode {
  const { openPage } = useAppNavigation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyState
        icon={CircleDashedIcon}
        title="No contacts in this circle"
        message="Contacts show here when you file them into the circle, or when they join it."
      >
        <Button
          variant="secondary"
          label="Add contacts"
          onPress={() => openPage("Circle", { circleId, section: "filed" })}
        />
      </EmptyState>
    </ScrollView>
  );
}
