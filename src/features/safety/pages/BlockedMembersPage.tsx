import { compareNewestFirst } from "@kithline/domain/instants";
import {
  type BlockedMember,
  blockedMemberCollection,
} from "@kithline/domain/safety/blocked-member";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { PersonRow } from "shared/components/PersonRow";
import { ScrollPage } from "shared/components/ScrollPage";
import { SkeletonList } from "shared/components/Skeleton";
import { formatDate } from "shared/utils/dates";
import { useIsLoading, useTable } from "store/records/use-records";
import { useBlocking } from "../hooks/use-blocking";

function BlockedMemberRow({ block }: { block: BlockedMember }): ReactNode {
  const { removeBlock } = useBlocking({ id: block.memberId, name: block.name });
  return (
    <PersonRow
      person={block}
      subtitle={`Blocked ${formatDate(block.blockedAt)}`}
      actions={
        <Button
          size="small"
          variant="secondary"
          label="Unblock"
          aria-label={`Unblock ${block.name}`}
          onPress={removeBlock}
        />
      }
    />
  );
}

export function BlockedMembersPage(): ReactNode {
  const isLoading = useIsLoading(blockedMemberCollection);
  const blocks = [...useTable(blockedMemberCollection).list()].sort((first, second) =>
    compareNewestFirst(first.blockedAt, second.blockedAt),
  );
  return (
    <ScrollPage title="Blocked">
      {isLoading && <SkeletonList rowCount={2} />}
      {!isLoading && blocks.length === 0 && (
        <EmptyState
          icon={ShieldCheckIcon}
          tone="accent"
          title="Nobody is blocked"
          message="To block someone, open the More menu on their contact or in your chat with them."
        />
      )}
      {blocks.map((block) => (
        <BlockedMemberRow key={block.id} block={block} />
      ))}
    </ScrollPage>
  );
}
