import { blockedMemberCollection } from "@kithline/domain/safety/blocked-member";
import BanIcon from "lucide-react-native/icons/ban";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { MenuItem } from "shared/components/MenuItem";
import { SectionHeading } from "shared/components/SectionHeading";
import { formatCount } from "shared/utils/format";
import { useTable } from "store/records/use-records";

export function SafetySettings(): ReactNode {
  const { openPage } = useAppNavigation();
  const blockedCount = useTable(blockedMemberCollection).size;
  return (
    <>
      <SectionHeading title="Privacy" />
      <MenuItem
        icon={BanIcon}
        tone="red"
        label="Blocked members"
        description={blockedCount > 0 ? formatCount(blockedCount, "member") : "Nobody is blocked"}
        onPress={() => openPage("BlockedMembers")}
      />
    </>
  );
}
