import { LIMITS } from "@kithline/domain/limits";
import {
  shortenUrl,
  SOCIAL_LINK_LABELS,
  type SocialLink,
} from "@kithline/domain/profile/social-links";
import LinkIcon from "lucide-react-native/icons/link";
import PlusIcon from "lucide-react-native/icons/plus";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { Field } from "shared/components/Field";
import { Icon } from "shared/components/Icon";
import { IconButton } from "shared/components/IconButton";
import { ListRow } from "shared/components/ListRow";
import { Panel } from "shared/components/Panel";
import { Column, Row } from "shared/components/Stack";
import { SocialLinkSheet } from "./SocialLinkSheet";

interface SocialLinksEditorProps {
  links: readonly SocialLink[];
  onChange: (links: SocialLink[]) => void;
  accessory?: ReactNode;
}

export function SocialLinksEditor({
  links,
  onChange,
  accessory,
}: SocialLinksEditorProps): ReactNode {
  const { openDrawer } = useDrawer();

  function editLink(link: SocialLink): void {
    const replaceLink = (edited: SocialLink): void =>
      onChange(links.map((other) => (other === link ? edited : other)));
    openDrawer(<SocialLinkSheet link={link} onSave={replaceLink} />);
  }

  return (
    <Field label="Links">
      <Column gap="sm">
        {links.length > 0 && (
          <Panel isPadded={false}>
            {links.map((link, index) => (
              <ListRow
                key={index}
                leading={<Icon icon={LinkIcon} color="hint" />}
                title={SOCIAL_LINK_LABELS[link.type]}
                subtitle={shortenUrl(link.url)}
                hasDivider={index < links.length - 1}
                onPress={() => editLink(link)}
                actions={
                  <IconButton
                    variant="plain"
                    icon={XIcon}
                    label={`Remove ${shortenUrl(link.url)}`}
                    onPress={() => onChange(links.filter((other) => other !== link))}
                  />
                }
              />
            ))}
          </Panel>
        )}
        <Row gap="sm">
          <Button
            fill
            variant="secondary"
            icon={PlusIcon}
            label="Add link"
            disabled={links.length >= LIMITS.valuesPerField}
            onPress={() =>
              openDrawer(<SocialLinkSheet onSave={(link) => onChange([...links, link])} />)
            }
          />
          {accessory}
        </Row>
      </Column>
    </Field>
  );
}
