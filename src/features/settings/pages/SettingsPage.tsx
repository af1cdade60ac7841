import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Slot } from "core/features/Slot";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Avatar } from "shared/components/Avatar";
import { Banner } from "shared/components/Banner";
import { Icon } from "shared/components/Icon";
import { ListRow } from "shared/components/ListRow";
import { Panel } from "shared/components/Panel";
import { ScrollPage } from "shared/components/ScrollPage";
import { Column } from "shared/components/Stack";
import { useUser } from "store/session/use-user";
import { AboutSection } from "../components/AboutSection";
import { AccountSection } from "../components/AccountSection";
import { ThemeSelect } from "../components/ThemeSelect";

export function SettingsPage(): ReactNode {
  const user = useUser();
  const { openPage } = useAppNavigation();
  return (
    <ScrollPage title="Settings">
      <Column gutter>
        <Panel isPadded={false}>
          <Banner height={48} />
          <ListRow
            leading={<Avatar person={user} size={52} />}
            title={user.name}
            subtitle="Edit my profile"
            trailing={<Icon icon={ChevronRightIcon} color="hint" />}
            hasDivider={false}
            onPress={() => openPage("Profile")}
          />
        </Panel>
      </Column>
      <ThemeSelect />
      <Slot name="settings" />
      <AccountSection />
      <AboutSection />
    </ScrollPage>
  );
}
