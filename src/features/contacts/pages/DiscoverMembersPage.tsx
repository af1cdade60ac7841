import { type ReactNode, useState } from "react";
import type { PageProps } from "core/navigation/routes";
import { Page } from "shared/components/Page";
import { SearchField } from "shared/components/SearchField";
import { Column } from "shared/components/Stack";
import { useDebouncedValue } from "shared/hooks/use-debounced-value";
import { MemberResults } from "../components/MemberResults";

export function DiscoverMembersPage({ route }: PageProps<"DiscoverMembers">): ReactNode {
  const [searchText, setSearchText] = useState(route.params?.searchText ?? "");
  const query = useDebouncedValue(searchText.trim());
  return (
    <Page title="Discover">
      <Column fill gap="sm">
        <Column gutter>
          <SearchField
            autoFocus
            label="Search members"
            placeholder="Name or company"
            value={searchText}
            onChangeText={setSearchText}
          />
        </Column>
        <MemberResults query={query} />
      </Column>
    </Page>
  );
}
