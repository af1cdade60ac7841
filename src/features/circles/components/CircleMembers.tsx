import type { CircleMember } from "@kithline/domain/circles/member";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { SavedListFooter, StaleListNotice } from "features/saved-lists";
import { EmptyState } from "shared/components/EmptyState";
import { List } from "shared/components/List";
import { loadNextPage } from "shared/components/PagedListFooter";
import { SectionHeading } from "shared/components/SectionHeading";
import { useMembersQuery } from "../hooks/use-circle-queries";
import { useMemberSearch } from "../hooks/use-member-search";
import { ActiveMemberRow } from "./ActiveMemberRow";
import { PendingMemberRow } from "./PendingMemberRow";
import type { SectionProps } from "./section-props";

/** A string is a section's heading. */
type MemberListRow = string | CircleMember;

function buildSection(title: string, members: readonly CircleMember[] = []): MemberListRow[] {
  return members.length > 0 ? [title, ...members] : [];
}

export function CircleMembers({ circle, header }: SectionProps): ReactNode {
  const { members, searchField } = useMemberSearch(circle);
  // Only the first page of requests is shown. Answering them brings the next ones up.
  const requests = useMembersQuery(circle, "requested");
  const invitations = useMembersQuery(circle, "invited");

  const requestRows = buildSection("Asking to join", requests.data);
  const rows = [
    ...requestRows,
    ...(requestRows.length > 0
      ? buildSection("In the circle", members.items)
      : (members.items ?? [])),
    ...(members.hasMore ? [] : buildSection("Invited", invitations.data)),
  ];

  const footer = (
    <SavedListFooter list={members}>
      {circle.memberCount === 1 && rows.length <= 1 && (
        <EmptyState
          icon={UsersIcon}
          title="Just you so far"
          message={
            circle.eventId
              ? "Guests appear here when they join the event circle."
              : "Tap Invite to bring people in by QR code, by link or from your contacts."
          }
        />
      )}
    </SavedListFooter>
  );
  return (
    <List
      data={rows}
      keyExtractor={(row) => (typeof row === "string" ? row : row.status + row.userId)}
      getItemType={(row) => (typeof row === "string" ? "heading" : row.status)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => loadNextPage(members.hasMore ? members.query : invitations)}
      ListHeaderComponent={
        <>
          {header}
          <StaleListNotice list={members} />
          {searchField}
        </>
      }
      ListFooterComponent={footer}
      renderItem={({ item }) => {
        if (typeof item === "string") return <SectionHeading title={item} />;
        if (item.status === "active") return <ActiveMemberRow circle={circle} member={item} />;
        return <PendingMemberRow member={item} />;
      }}
    />
  );
}
