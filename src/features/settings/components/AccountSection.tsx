import { accountRoutes } from "@kithline/domain/accounts/routes";
import AtSignIcon from "lucide-react-native/icons/at-sign";
import LogOutIcon from "lucide-react-native/icons/log-out";
import MonitorSmartphoneIcon from "lucide-react-native/icons/monitor-smartphone";
import TrashIcon from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { useSignOut } from "features/sign-in";
import { MenuItem } from "shared/components/MenuItem";
import { SectionHeading } from "shared/components/SectionHeading";
import { showToast } from "shared/components/Toast";
import { useConfirm } from "shared/hooks/use-confirm";
import { deleteAccount } from "store/session/thunks";
import { useUser } from "store/session/use-user";
import { callRoute } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

export function AccountSection(): ReactNode {
  const dispatch = useAppDispatch();
  const { signInEmail } = useUser();
  const { openPage } = useAppNavigation();
  const confirm = useConfirm();
  const confirmSignOut = useSignOut();

  function confirmSignOutOfOtherDevices(): void {
    confirm({
      title: "Sign out your other devices?",
      message:
        "Every other phone and browser is signed out now. When it next connects, it clears everything but its unsent changes. You stay signed in here.",
      confirmLabel: "Sign them out",
      async onConfirm() {
        await dispatch(callRoute(accountRoutes.signOutOtherDevices, {}));
        showToast("Your other devices are signed out.");
      },
    });
  }

  function confirmDeletion(): void {
    confirm({
      title: "Delete your account?",
      message:
        "This erases your card, contacts, history, reminders and messages, and the circles and events you own. It can't be undone.",
      confirmLabel: "Delete my account",
      onConfirm: () => dispatch(deleteAccount()),
    });
  }

  return (
    <>
      <SectionHeading title="Account" />
      <MenuItem
        icon={AtSignIcon}
        label="Sign-in email"
        description={signInEmail ?? "Add one, to sign in without Apple"}
        onPress={() => openPage("ChangeEmail")}
      />
      <MenuItem
        icon={MonitorSmartphoneIcon}
        label="Sign out other devices"
        description="For a lost phone or a shared computer"
        onPress={confirmSignOutOfOtherDevices}
      />
      <MenuItem icon={LogOutIcon} label="Sign out" onPress={confirmSignOut} />
      <MenuItem icon={TrashIcon} tone="red" label="Delete account" onPress={confirmDeletion} />
    </>
  );
}
