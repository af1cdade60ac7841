import type { Circle } from "@kithline/domain/circles/circle";
import type { CircleMember } from "@kithline/domain/circles/member";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { SearchField } from "shared/components/SearchField";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useDebouncedValue } from "shared/hooks/use-debounced-value";
import { useMembersQuery } from "./use-circle-queries";

const MIN_MEMBERS_FOR_SEARCH = 15;

interface MemberSearch {
  query: UseInfiniteQueryResult<CircleMember[]>;
  /** Empty for a circle that is small enough to read through. */
  searchField: ReactNode;
}

export function useMemberSearch(circle: Circle): MemberSearch {
  const [searchText, setSearchText] = useState("");
  const query = useMembersQuery(circle, "active", useDebouncedValue(searchText.trim()));
  const isSearchable = circle.memberCount >= MIN_MEMBERS_FOR_SEARCH || searchText !== "";
  const searchField = isSearchable && (
    <Column gutter gap="lg">
      <SearchField
        label="Search members"
        placeholder="Name"
        value={searchText}
        onChangeText={setSearchText}
      />
      {query.data?.length === 0 && (
        <Text variant="small" color="secondary" align="center">
          No members match that search.
        </Text>
      )}
    </Column>
  );
  return { query, searchField };
}
