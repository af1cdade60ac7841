import { circleInvitationCollection } from "@kithline/domain/circles/invitation";
import { compareNewestFirst } from "@kithline/domain/instants";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { Icon } from "shared/components/Icon";
import { Panel } from "shared/components/Panel";
import { formatCount } from "shared/utils/format";
import { useTable } from "store/records/use-records";
import { useCircles } from "../hooks/use-circles";
import { CirclePreviewSheet } from "./CirclePreviewSheet";
import { CircleRow } from "./CircleRow";

const INITIAL_ROW_COUNT = 3;

/** My invitations, and the requests to join my circles. */
export function CircleNotices({
  includesOwnRequests = false,
}: {
  includesOwnRequests?: boolean;
}): ReactNode {
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);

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
  const rows = [...invitationRows, ...requestRows];
  if (rows.length === 0) return null;

  const shownRows = isExpanded ? rows : rows.slice(0, INITIAL_ROW_COUNT);
  return (
    <Panel isPadded={false}>
      {shownRows.map((row, index) => (
        <CircleRow
          key={row.circle.id}
          {...row}
          trailing={<Icon icon={ChevronRightIcon} color="hint" />}
          hasDivider={index < rows.length - 1}
        />
      ))}
      {shownRows.length < rows.length && (
        <Button
          variant="link"
          label={`Show all ${rows.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Panel>
  );
}
