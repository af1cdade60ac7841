import { updateProfile } from "@kithline/domain/profile/commands";
import type { ThemePreference } from "@kithline/domain/profile/user";
import MoonIcon from "lucide-react-native/icons/moon";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import SunIcon from "lucide-react-native/icons/sun";
import type { ReactNode } from "react";
import { Chip } from "shared/components/Chip";
import type { SelectOption } from "shared/components/ChipSelect";
import { SectionHeading } from "shared/components/SectionHeading";
import { Row } from "shared/components/Stack";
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
      <Row gutter wrap gap="sm" role="radiogroup" aria-label="Theme">
        {THEME_OPTIONS.map(({ value, label, icon }) => (
          <Chip
            key={value}
            label={label}
            icon={icon}
            isSelected={value === user.themePref}
            onPress={() => saveTheme(value)}
          />
        ))}
      </Row>
    </>
  );
}
