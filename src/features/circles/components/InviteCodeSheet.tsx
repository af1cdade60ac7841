import { circleRoutes } from "@kithline/domain/circles/routes";
import TimerOffIcon from "lucide-react-native/icons/timer-off";
import type { ReactNode } from "react";
import { ScanMessage } from "features/exchange";
import { isRefusal } from "shared/api/api-errors";
import { ErrorState } from "shared/components/ErrorState";
import { SkeletonList } from "shared/components/Skeleton";
import { useRouteQuery } from "store/sync/use-route-query";
import { CirclePreviewSheet } from "./CirclePreviewSheet";

export function InviteCodeSheet({ code: inviteCode }: { code: string }): ReactNode {
  const { data: preview, error, refetch } = useRouteQuery(circleRoutes.getInvite, { inviteCode });
  if (isRefusal(error)) {
    return (
      <ScanMessage
        icon={TimerOffIcon}
        tone="amber"
        title="Code expired"
        message="This invitation no longer works. Ask someone in the circle for a new one."
      />
    );
  }
  if (preview) return <CirclePreviewSheet preview={preview} inviteCode={inviteCode} />;
  return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList rowCount={3} />;
}
