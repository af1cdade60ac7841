import { conversationCollection } from "@kithline/domain/chat/conversation";
import { chatRoutes } from "@kithline/domain/chat/routes";
import UserXIcon from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import type { PageProps } from "core/navigation/routes";
import { isRefusal } from "shared/api/api-errors";
import { EmptyState } from "shared/components/EmptyState";
import { ErrorState } from "shared/components/ErrorState";
import { Page } from "shared/components/Page";
import { SkeletonList } from "shared/components/Skeleton";
import { useIsLoading } from "store/records/use-records";
import { selectSavedMemberCard } from "store/saved-lists/slice";
import { useRouteQuery } from "store/sync/use-route-query";
import { useAppSelector } from "store/use-store";
import { ConversationView } from "../components/ConversationView";
import { useKnownMember } from "../hooks/use-known-member";

function MemberLookupState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  if (!error) return <SkeletonList rowCount={4} />;
  if (!isRefusal(error)) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon={UserXIcon}
      title="This chat isn't available"
      message="This member can't be reached on Kithline."
    />
  );
}

export function ConversationPage({ route }: PageProps<"Conversation">): ReactNode {
  const { memberId } = route.params;
  const isLoading = useIsLoading(conversationCollection);
  const knownMember = useKnownMember(memberId);
  const lookup = useRouteQuery(
    chatRoutes.getMember,
    isLoading || knownMember ? null : { memberId },
  );
  const member = useAppSelector(
    (state) =>
      knownMember ??
      lookup.data ??
      (isRefusal(lookup.error) ? undefined : selectSavedMemberCard(state, memberId)),
  );

  if (member && !isLoading) return <ConversationView key={memberId} member={member} />;
  return (
    <Page title="Chat">
      <MemberLookupState error={lookup.error} onRetry={lookup.refetch} />
    </Page>
  );
}
