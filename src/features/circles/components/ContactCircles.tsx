import { type Circle, isContactInCircle, isContactMember } from "@kithline/domain/circles/circle";
import type { Contact } from "@kithline/domain/contacts/contact";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import type { SlotProps } from "core/features/feature";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Badge } from "shared/components/Badge";
import { Icon } from "shared/components/Icon";
import { SectionHeading } from "shared/components/SectionHeading";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { getCircleKind } from "../circle-display";
import { useCircles } from "../hooks/use-circles";
import { CircleRow } from "./CircleRow";
import { FilingSheet } from "./FilingSheet";

const MAX_BADGE_COUNT = 3;

function useContactCircles(contact: Contact): Circle[] {
  return useCircles().filter((circle) => isContactInCircle(contact, circle));
}

export function ContactCircleBadges({ contact }: SlotProps["contactBadges"]): ReactNode {
  const circles = useContactCircles(contact);
  return (
    <>
      {circles.slice(0, MAX_BADGE_COUNT).map((circle) => (
        <Badge key={circle.id} tone={getCircleKind(circle).tone} label={circle.name} />
      ))}
      {circles.length > MAX_BADGE_COUNT && (
        <Badge label={`${circles.length - MAX_BADGE_COUNT} more`} />
      )}
    </>
  );
}

export function ContactCirclesSection({ contact }: SlotProps["contactDetails"]): ReactNode {
  const circles = useContactCircles(contact);
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  return (
    <>
      <SectionHeading
        title="Circles"
        action={{
          label: "Choose circles",
          onPress: () => openDrawer(<FilingSheet contacts={[contact]} />),
        }}
      />
      {circles.length === 0 && (
        <Column gutter>
          <Text variant="small" color="secondary">
            Not in any of your circles yet.
          </Text>
        </Column>
      )}
      {circles.map((circle) => (
        <CircleRow
          key={circle.id}
          circle={circle}
          subtitle={isContactMember(contact, circle) ? "Member" : "Filed by you"}
          trailing={<Icon icon={ChevronRightIcon} color="hint" />}
          onPress={() => openPage("Circle", { circleId: circle.id })}
        />
      ))}
    </>
  );
}
