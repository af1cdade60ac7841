import type { ComponentProps, ReactElement, ReactNode } from "react";
import { List } from "shared/components/List";
import { PersonRow } from "shared/components/PersonRow";
import { SectionHeading } from "shared/components/SectionHeading";

type HeadingProps = ComponentProps<typeof SectionHeading>;
type RowProps = ComponentProps<typeof PersonRow>;

export interface PeopleSection extends HeadingProps {
  rows: readonly (RowProps & { person: { id: string } })[];
}

type ListItem = { key: string; heading: HeadingProps } | { key: string; row: RowProps };

function listSectionItems({ title, action, rows }: PeopleSection): ListItem[] {
  if (rows.length === 0) return [];
  return [
    { key: title, heading: { title: `${title} · ${rows.length.toLocaleString()}`, action } },
    ...rows.map((row) => ({ key: row.person.id, row })),
  ];
}

interface PeopleSectionsProps {
  header: ReactElement;
  /** Each heading shows its row count, and an empty section is left out. */
  sections: readonly PeopleSection[];
}

export function PeopleSections({ header, sections }: PeopleSectionsProps): ReactNode {
  return (
    <List
      tabIndex={0}
      data={sections.flatMap(listSectionItems)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => ("row" in item ? "row" : "heading")}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      renderItem={({ item }) =>
        "row" in item ? <PersonRow {...item.row} /> : <SectionHeading {...item.heading} />
      }
    />
  );
}
