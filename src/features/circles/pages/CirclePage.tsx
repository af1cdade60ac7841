import { type Circle, circleCollection } from "@kithline/domain/circles/circle";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import type { PageProps, StackParams } from "core/navigation/routes";
import { spacing } from "core/theme/theme";
import type { SelectOption } from "shared/components/ChipSelect";
import { IconButton } from "shared/components/IconButton";
import { Page } from "shared/components/Page";
import { PillTabs } from "shared/components/PillTabs";
import { Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useRecord } from "store/records/use-records";
import { useAppSelector } from "store/use-store";
import { CircleFeed } from "../components/CircleFeed";
import { CircleHeader } from "../components/CircleHeader";
import { CircleMembers } from "../components/CircleMembers";
import { CircleMenu } from "../components/CircleMenu";
import { FileContactsButton, FiledContacts } from "../components/FiledContacts";
import { MissingCircle } from "../components/MissingCircle";
import { PostButton } from "../components/PostButton";
import { selectFiledContactsByCircleId } from "../filing";

type Section = NonNullable<StackParams["Circle"]["section"]>;

const SECTION_OPTIONS: SelectOption<Section>[] = [
  { value: "feed", label: "Feed" },
  { value: "members", label: "Members" },
  { value: "filed", label: "Filed" },
];

const SECTION_LISTS = { feed: CircleFeed, members: CircleMembers, filed: FiledContacts };

function CircleView({
  circle,
  initialSection,
}: {
  circle: Circle;
  initialSection?: Section;
}): ReactNode {
  const { openDrawer } = useDrawer();
  const hasFiledContacts = useAppSelector((state) =>
    selectFiledContactsByCircleId(state).has(circle.id),
  );
  const isOnlyForFiling = hasFiledContacts && circle.memberCount === 1 && circle.feedVersion === 0;
  const [selectedSection, setSelectedSection] = useState(
    initialSection ?? (isOnlyForFiling ? "filed" : "feed"),
  );
  const section = circle.isDetached ? "filed" : selectedSection;
  const SectionList = SECTION_LISTS[section];

  const header = (
    <>
      <CircleHeader circle={circle} />
      <Row gutter gap="sm" justify="space-between" style={styles.sectionBar}>
        {circle.isDetached ? (
          <Text variant="small" weight="semibold" role="heading">
            Filed contacts
          </Text>
        ) : (
          <PillTabs
            label="Section"
            options={SECTION_OPTIONS}
            value={section}
            onChange={setSelectedSection}
          />
        )}
        {section === "feed" && <PostButton circle={circle} />}
        {section === "filed" && <FileContactsButton circle={circle} />}
      </Row>
    </>
  );
  return (
    <Page
      title={circle.name}
      right={
        <IconButton
          icon={EllipsisIcon}
          label="More"
          onPress={() => openDrawer(<CircleMenu circle={circle} />)}
        />
      }
    >
      <SectionList circle={circle} header={header} />
    </Page>
  );
}

export function CirclePage({ route: { params } }: PageProps<"Circle">): ReactNode {
  const circle = useRecord(circleCollection, params.circleId);
  // In a browser the parameter comes from the address, so it can be any text.
  const initialSection = SECTION_OPTIONS.find(({ value }) => value === params.section)?.value;
  return circle ? (
    <CircleView circle={circle} initialSection={initialSection} />
  ) : (
    <MissingCircle />
  );
}

const styles = StyleSheet.create({
  sectionBar: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
