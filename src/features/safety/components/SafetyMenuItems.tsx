import type { Card } from "@kithline/domain/profile/card";
import BanIcon from "lucide-react-native/icons/ban";
import FlagIcon from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { MenuItem } from "shared/components/MenuItem";
import { useBlocking } from "../hooks/use-blocking";
import { useReportSheet } from "../hooks/use-report-sheet";

/** The Report and Block rows of any menu about a member. */
export function SafetyMenuItems({ member }: { member: Card }): ReactNode {
  const openReportSheet = useReportSheet();
  const { isBlocked, confirmBlock, removeBlock } = useBlocking(member);
  return (
    <>
      <MenuItem
        icon={FlagIcon}
        label="Report"
        onPress={() => openReportSheet({ targetType: "member", targetId: member.id })}
      />
      {isBlocked ? (
        <MenuItem icon={BanIcon} label="Unblock" onPress={removeBlock} />
      ) : (
        <MenuItem icon={BanIcon} tone="red" label="Block" onPress={confirmBlock} />
      )}
    </>
  );
}
