import type { Card } from "@kithline/domain/profile/card";
import type { ReactNode } from "react";
import { MemberContactMenuItem } from "features/contacts";
import { SafetyMenuItems } from "features/safety";
import { Sheet } from "shared/components/Sheet";
import { formatHeadline } from "shared/utils/format";

export function ConversationMenu({ member }: { member: Card }): ReactNode {
  return (
    <Sheet isList title={member.name} description={formatHeadline(member)}>
      <MemberContactMenuItem member={member} />
      <SafetyMenuItems member={member} />
    </Sheet>
  );
}
