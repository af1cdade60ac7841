import { type Contact, listEmails, listPhones } from "@kithline/domain/contacts/contact";
import { shortenUrl, SOCIAL_LINK_LABELS } from "@kithline/domain/profile/social-links";
import CopyIcon from "lucide-react-native/icons/copy";
import GlobeIcon from "lucide-react-native/icons/globe";
import LinkIcon from "lucide-react-native/icons/link";
import MailIcon from "lucide-react-native/icons/mail";
import PhoneIcon from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { useServices } from "core/services/use-services";
import { useOpenChannel } from "features/timeline";
import { IconBadge } from "shared/components/IconBadge";
import { IconButton } from "shared/components/IconButton";
import { ListRow } from "shared/components/ListRow";
import { showErrorToast, showToast } from "shared/components/Toast";
import { useOpenUrl } from "shared/hooks/use-open-url";

const METHODS = [
  { channel: "call", label: "Phone", icon: PhoneIcon, tone: "blue", listAddresses: listPhones },
  { channel: "email", label: "Email", icon: MailIcon, tone: "red", listAddresses: listEmails },
] as const;

function CopyButton({ text }: { text: string }): ReactNode {
  const { sharing } = useServices();
  return (
    <IconButton
      variant="plain"
      icon={CopyIcon}
      label={`Copy ${text}`}
      onPress={() => sharing.copyText(text).then(() => showToast("Copied."), showErrorToast)}
    />
  );
}

export function ContactMethodsSection({ contact }: { contact: Contact }): ReactNode {
  const openChannel = useOpenChannel(contact);
  const openUrl = useOpenUrl();
  return (
    <>
      {METHODS.map(({ channel, label, icon, tone, listAddresses }) =>
        listAddresses(contact).map((address, index) => (
          <ListRow
            key={index}
            leading={<IconBadge icon={icon} tone={tone} />}
            title={address}
            subtitle={label}
            actions={<CopyButton text={address} />}
            onPress={() => openChannel({ channel, address })}
          />
        )),
      )}
      {contact.socialLinks.map(({ type, url }, index) => (
        <ListRow
          key={index}
          role="link"
          leading={<IconBadge icon={type === "website" ? GlobeIcon : LinkIcon} tone="violet" />}
          title={shortenUrl(url)}
          subtitle={SOCIAL_LINK_LABELS[type]}
          actions={<CopyButton text={url} />}
          onPress={() => openUrl(url)}
        />
      ))}
    </>
  );
}
