import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { getErrorMessage, isOfflineError } from "shared/api/api-errors";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const isOffline = isOfflineError(error);
  return (
    <EmptyState
      icon={isOffline ? CloudOffIcon : CircleAlertIcon}
      title={isOffline ? "You're offline" : "That didn't load"}
      message={getErrorMessage(error)}
    >
      <Button variant="secondary" label="Retry" onPress={() => onRetry()} />
    </EmptyState>
  );
}
