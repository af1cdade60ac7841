import type { LucideIcon } from "lucide-react-native";
import BriefcaseIcon from "lucide-react-native/icons/briefcase";
import ContactRoundIcon from "lucide-react-native/icons/contact-round";
import FileSpreadsheetIcon from "lucide-react-native/icons/file-spreadsheet";
import MailIcon from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import type { Tone } from "core/theme/theme";
import { IconBadge } from "shared/components/IconBadge";
import { Panel } from "shared/components/Panel";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";

const GUIDES: { name: string; icon: LucideIcon; tone: Tone; steps: string }[] = [
  {
    name: "LinkedIn",
    icon: BriefcaseIcon,
    tone: "blue",
    steps:
      "Get a copy of your data under Data privacy. Connections.csv fills your History with the day you connected.",
  },
  {
    name: "Google Contacts",
    icon: ContactRoundIcon,
    tone: "amber",
    steps: "Choose Export, then Google CSV or vCard.",
  },
  {
    name: "Outlook",
    icon: MailIcon,
    tone: "violet",
    steps: "In People, choose Manage contacts, then Export contacts.",
  },
  {
    name: "Your own sheet",
    icon: FileSpreadsheetIcon,
    tone: "accent",
    steps: "Save it as CSV. You can say what each column holds.",
  },
];

export function SourceGuides(): ReactNode {
  return (
    <Panel>
      <Text variant="small" weight="semibold" role="heading">
        Where to get a file
      </Text>
      {GUIDES.map(({ name, icon, tone, steps }) => (
        <Row key={name} gap="md" align="flex-start">
          <IconBadge icon={icon} tone={tone} size={36} />
          <Column fill>
            <Text weight="medium">{name}</Text>
            <Text variant="small" color="secondary">
              {steps}
            </Text>
          </Column>
        </Row>
      ))}
    </Panel>
  );
}
