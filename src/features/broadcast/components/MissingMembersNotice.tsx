import ClockIcon from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { Notice } from "shared/components/Notice";
import type { CircleMembers } from "../hooks/use-circle-members";

export function MissingMembersNotice({
  circleMembers,
}: {
  circleMembers: CircleMembers;
}): ReactNode {
  if (circleMembers.hasFailed) {
    return (
      <Notice
        tone="amber"
        message="Circle members who aren't in your contacts didn't load, so they're left out."
        action={{ label: "Retry", onPress: circleMembers.retryFailed }}
      />
    );
  }
  if (!circleMembers.isLoading) return null;
  return (
    <Notice
      tone="neutral"
      icon={ClockIcon}
      message="Loading the circle members who aren't in your contacts."
    />
  );
}
