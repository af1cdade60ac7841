import type { Circle } from "@kithline/domain/circles/circle";
import type { CircleMember } from "@kithline/domain/circles/member";
import { type ReactNode, useState } from "react";
import { type SavedListResult, useSavedList } from "features/saved-lists";
import { SearchField } from "shared/components/SearchField";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useDebouncedValue } from "shared/hooks/use-debounced-value";
import { useMembersQuery } from "./use-circle-queries";

const MIN_MEMBERS_FOR_SEARCH = 15;

interface MemberSearch {
  members: SavedListResult<CircleMember>;
  /** Empty for a circle that is small enough to read through. */
  searchField: ReactNode;
}

export function useMemberSearch(circle: Circle): MemberSearch {
  const [searchText, setSearchText] = useState("");
  const queryText = useDebouncedValue(searchText.trim());
  const query = useMembersQuery(circle, "active", queryText);
  const members = useSavedList("members", queryText === "" ? circle.id : null, query);
  const isSearchable = circle.memberCount >= MIN_MEMBERS_FOR_SEARCH || searchText !== "";
  const searchField = isSearchable && (
    <Column gutter gap="lg">
      <SearchField
        label="Search members"
        placeholder="Name"
        value={searchText}
        onChangeText={setSearchText}
      />
      {members.items?.length === 0 && (
        <Text variant="small" color="secondary" align="center">
          No members match that search.
        </Text>
      )}
    </Column>
  );
  return { members, searchField };
}
