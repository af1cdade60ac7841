import LogOutIcon from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { IconButton } from "shared/components/IconButton";
import { useSignOut } from "features/sign-in";
import { ProfileForm } from "../components/ProfileForm";

/** Saving a name is what moves the app on to Home. */
export function ProfileSetupPage(): ReactNode {
  const confirmSignOut = useSignOut();
  return (
    <ProfileForm
      title="Profile setup"
      left={<IconButton icon={LogOutIcon} label="Sign out" onPress={confirmSignOut} />}
    />
  );
}
