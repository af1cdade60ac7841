import { conversationCollection } from "@kithline/domain/chat/conversation";
import { chatRoutes } from "@kithline/domain/chat/routes";
import UserXIcon from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import type { PageProps } from "core/navigation/routes";
import { isRefusal } from "shared/api/api-errors";
import { ErrorState } from "shared/components/ErrorState";
import { MissingRecordPage } from "shared/components/MissingRecordPage";
import { Page } from "shared/components/Page";
import { useIsLoading } from "store/records/use-records";
import { selectSavedMemberCard } from "store/saved-lists/slice";
import { useRouteQuery } from "store/sync/use-route-query";
import { useAppSelector } from "store/use-store";
import { ConversationView } from "../components/ConversationView";
import { useKnownMember } from "../hooks/use-known-member";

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
  if (lookup.error && !isRefusal(lookup.error)) {
    return (
      <Page title="Chat">
        <ErrorState error={lookup.error} onRetry={lookup.refetch} />
      </Page>
    );
  }
  return (
    <MissingRecordPage
      pageTitle="Chat"
      isLoading={!lookup.error}
      icon={UserXIcon}
      title="This chat isn't available"
      message="This member can't be reached on Kithline."
      tabName="Chats"
    />
  );
}
