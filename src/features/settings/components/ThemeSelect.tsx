import { updateProfile } from "@kithline/domain/profile/commands";
import type { ThemePreference } from "@kithline/domain/profile/user";
import MoonIcon from "lucide-react-native/icons/moon";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import SunIcon from "lucide-react-native/icons/sun";
import type { ReactNode } from "react";
import { ChipSelect, type SelectOption } from "shared/components/ChipSelect";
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
  return (
    <ChipSelect
      label="Theme"
      options={THEME_OPTIONS}
      value={useUser().themePref}
      onChange={(themePref) =>
        dispatch(submitCommand(updateProfile, { themePref })).catch(showErrorToast)
      }
    />
  );
}
