import { hasTruncatedNotes } from "@kithline/domain/formats/contact-draft";
import type { ReadProblem } from "@kithline/domain/formats/read-entry";
import { joinNonEmpty } from "@kithline/domain/text";
import type { ImportCandidate } from "@kithline/domain/transfer/import-plan";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow } from "shared/components/ListRow";
import { PersonRow } from "shared/components/PersonRow";
import { Text } from "shared/components/Text";
import { formatDate } from "shared/utils/dates";
import { formatHeadline } from "shared/utils/format";
import type { ImportSelection } from "../hooks/use-import-selection";

export type PreviewItem = ImportCandidate | ReadProblem;

function getWarning({ draft, similarContactName }: ImportCandidate): string | undefined {
  if (hasTruncatedNotes(draft)) return "The notes are too long and will be cut.";
  return similarContactName && `May be your contact ${similarContactName}`;
}

function describePerson({ draft }: ImportCandidate): string {
  const { name, email, phone, connectedAt } = draft;
  const detail = [formatHeadline(draft), email, phone].find((text) => text && text !== name);
  const nonBreakingDate = connectedAt && formatDate(connectedAt).replace(/ /g, "\u00a0");
  return joinNonEmpty([detail, nonBreakingDate], " · ");
}

export function PreviewRow({
  item,
  selection,
}: {
  item: PreviewItem;
  selection: ImportSelection;
}): ReactNode {
  if ("reason" in item) {
    return (
      <ListRow
        leading={<IconBadge icon={CircleAlertIcon} tone="amber" />}
        title={item.location}
        subtitle={item.reason}
      />
    );
  }
  const isSelected = selection.selectedPeople.has(item);
  const warning = getWarning(item);
  return (
    <PersonRow
      person={item.draft}
      subtitle={
        warning ? (
          <Text variant="small" color="amber">
            {warning}
          </Text>
        ) : (
          describePerson(item)
        )
      }
      isSelected={isSelected}
      onPress={() => selection.setSelected([item], !isSelected)}
    />
  );
}
