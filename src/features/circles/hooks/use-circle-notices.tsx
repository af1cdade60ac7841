import { circleInvitationCollection } from "@kithline/domain/circles/invitation";
import { compareNewestFirst } from "@kithline/domain/instants";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Icon } from "shared/components/Icon";
import { formatCount } from "shared/utils/format";
import { useTable } from "store/records/use-records";
import { CirclePreviewSheet } from "../components/CirclePreviewSheet";
import { CircleRow } from "../components/CircleRow";
import { useCircles } from "./use-circles";

/** Returns a row for each of my invitations, and for each circle of mine with requests to join. */
export function useCircleNotices({ includesOwnRequests = false } = {}): ReactElement[] {
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();

  const invitationRows = useTable(circleInvitationCollection)
    .list()
    .filter(({ status }) => status === "invited" || includesOwnRequests)
    .sort((first, second) => compareNewestFirst(first.sentAt, second.sentAt))
    .map((invitation) => ({
      circle: invitation,
      subtitle: invitation.inviterName
        ? `${invitation.inviterName} invited you`
        : "Waiting for the owner",
      onPress: () => openDrawer(<CirclePreviewSheet preview={invitation} />),
    }));
  const requestRows = useCircles()
    .filter((circle) => circle.requestCount > 0)
    .map((circle) => ({
      circle,
      subtitle: `${formatCount(circle.requestCount, "person asks", "people ask")} to join`,
      onPress: () => openPage("Circle", { circleId: circle.id, section: "members" }),
    }));
  return [...invitationRows, ...requestRows].map((row) => (
    <CircleRow
      key={row.circle.id}
      {...row}
      trailing={<Icon icon={ChevronRightIcon} color="hint" />}
      hasDivider={false}
    />
  ));
}
