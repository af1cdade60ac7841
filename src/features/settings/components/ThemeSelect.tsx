import { updateProfile } from "@kithline/domain/profile/commands";
import type { ThemePreference } from "@kithline/domain/profile/user";
import MoonIcon from "lucide-react-native/icons/moon";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import SunIcon from "lucide-react-native/icons/sun";
import type { ReactNode } from "react";
import { ChipGroup, type SelectOption } from "shared/components/ChipSelect";
import { SectionHeading } from "shared/components/SectionHeading";
import { Column } from "shared/components/Stack";
import { showErrorToast } from "shared/components/Toast";
import { useUser } from "store/session/use-user";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

const THEME_OPTIONS: SelectOption<ThemePreference>[] = [
  { value: "system", label: "System", icon: SmartphoneIcon },
  { value: "light", label: "Light", icon: SunIcon },
  { value: "dark", label: "Dark", icon: MoonIcon },
];

export function ThemeSelect(): ReactNode {
  const dispatch = useAppDispatch();
  const user = useUser();

  function saveTheme(themePref: ThemePreference): void {
    dispatch(submitCommand(updateProfile, { themePref })).catch(showErrorToast);
  }

  return (
    <>
      <SectionHeading title="Theme" />
      <Column gutter>
        <ChipGroup
          label="Theme"
          options={THEME_OPTIONS}
          value={user.themePref}
          onChange={saveTheme}
        />
      </Column>
    </>
  );
}
