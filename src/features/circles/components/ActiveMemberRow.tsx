import type { Circle } from "@kithline/domain/circles/circle";
import type { CircleMember } from "@kithline/domain/circles/member";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Badge } from "shared/components/Badge";
import { Icon } from "shared/components/Icon";
import { PersonRow } from "shared/components/PersonRow";
import { useUser } from "store/session/use-user";
import { MemberMenu } from "./MemberMenu";

export function ActiveMemberRow({
  circle,
  member,
}: {
  circle: Circle;
  member: CircleMember;
}): ReactNode {
  const { card } = member;
  const { openDrawer } = useDrawer();
  const isSelf = useUser().id === member.userId;
  const ownerBadge = member.role === "owner" && <Badge tone="accent" label="Owner" />;

  if (isSelf) return <PersonRow person={card} title={`${card.name} (you)`} trailing={ownerBadge} />;
  return (
    <PersonRow
      person={card}
      trailing={
        <>
          {ownerBadge}
          <Icon icon={EllipsisIcon} color="hint" />
        </>
      }
      onPress={() => openDrawer(<MemberMenu circle={circle} member={member} />)}
    />
  );
}
