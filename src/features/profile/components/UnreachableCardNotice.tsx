import type { User } from "@kithline/domain/profile/user";
import MailIcon from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { Notice } from "shared/components/Notice";
import { useUser } from "store/session/use-user";

interface UnreachableCardNoticeProps {
  profile: Pick<User, "phone" | "email" | "sharedFields">;
  onUseEmail: (email: string) => void;
}

/** Offers the sign-in address to a card that has no phone or email. */
export function UnreachableCardNotice({
  profile: { phone, email, sharedFields },
  onUseEmail,
}: UnreachableCardNoticeProps): ReactNode {
  const { signInEmail } = useUser();
  // An address that is only switched off has its own switch, and must not be overwritten.
  if (!signInEmail || email || (phone && sharedFields.includes("phone"))) return null;
  return (
    <Notice
      tone="blue"
      icon={MailIcon}
      message={`Your card has no way to reach you. Your sign-in address is ${signInEmail}.`}
      action={{ label: "Use it", onPress: () => onUseEmail(signInEmail) }}
    />
  );
}
