import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { showToast } from "shared/components/Toast";
import { ProfileForm } from "../components/ProfileForm";

export function ProfilePage(): ReactNode {
  const { openTab } = useAppNavigation();
  return (
    <ProfileForm
      title="My profile"
      onSaved={() => {
        showToast("Profile saved.");
        openTab("Home");
      }}
    />
  );
}
