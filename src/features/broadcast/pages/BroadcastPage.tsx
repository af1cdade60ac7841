import { type ReactNode, useState } from "react";
import type { PageProps } from "core/navigation/routes";
import { usePageDiscardGuard } from "shared/hooks/use-discard-guard";
import { ComposeStep } from "../components/ComposeStep";
import { ResultStep } from "../components/ResultStep";
import { ReviewStep } from "../components/ReviewStep";
import type { Delivery } from "../deliveries";
import { type AudienceSelection, useAudience } from "../hooks/use-audience";
import { toggleId } from "../toggle-id";

export function BroadcastPage({ route: { params } }: PageProps<"Broadcast">): ReactNode {
  const [selection, setSelection] = useState<AudienceSelection>({
    contactIds: params?.contactIds ?? [],
    circleIds: params?.circleId ? [params.circleId] : [],
    members: params?.members ?? [],
  });
  const [excludedIds, setExcludedIds] = useState<readonly string[]>([]);
  const [text, setText] = useState("");
  const [isReviewing, setIsReviewing] = useState(false);
  const [deliveries, setDeliveries] = useState<Delivery[]>();
  const { audience, circleMembers } = useAudience(selection);
  usePageDiscardGuard(
    text.trim() !== "" && !deliveries,
    isReviewing ? () => setIsReviewing(false) : undefined,
  );

  if (deliveries) {
    return <ResultStep deliveries={deliveries} unreachable={audience.unreachable} text={text} />;
  }
  if (isReviewing) {
    return (
      <ReviewStep
        {...{ audience, circleMembers, excludedIds, text }}
        onToggleRecipient={(memberId) => setExcludedIds(toggleId(excludedIds, memberId))}
        onQueued={setDeliveries}
      />
    );
  }
  return (
    <ComposeStep
      {...{ selection, audience, circleMembers, text }}
      onSelectionChange={setSelection}
      onTextChange={setText}
      onReview={() => setIsReviewing(true)}
    />
  );
}
