import type { Card } from "@kithline/domain/profile/card";
import { shortenUrl } from "@kithline/domain/profile/social-links";
import LinkIcon from "lucide-react-native/icons/link";
import MailIcon from "lucide-react-native/icons/mail";
import PhoneIcon from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { Avatar } from "shared/components/Avatar";
import { DetailLine } from "shared/components/DetailLine";
import { Skeleton } from "shared/components/Skeleton";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { formatHeadline } from "shared/utils/format";

const AVATAR_SIZE = 56;

export function LinksLine({ links = [] }: { links: Card["socialLinks"] }): ReactNode {
  const [firstLink, ...otherLinks] = links;
  const suffix = otherLinks.length > 0 ? ` and ${otherLinks.length} more` : "";
  return <DetailLine icon={LinkIcon} text={firstLink && shortenUrl(firstLink.url) + suffix} />;
}

export function CardSummary({ card }: { card: Omit<Card, "id"> }): ReactNode {
  const headline = formatHeadline(card);
  return (
    <Column gap="md">
      <Row gap="md">
        <Avatar person={card} size={AVATAR_SIZE} />
        <Column fill>
          <Text variant="title" role="heading">
            {card.name}
          </Text>
          {headline !== "" && (
            <Text variant="small" color="secondary">
              {headline}
            </Text>
          )}
        </Column>
      </Row>
      <DetailLine icon={MailIcon} text={card.email} />
      <DetailLine icon={PhoneIcon} text={card.phone} />
      <LinksLine links={card.socialLinks} />
    </Column>
  );
}

export function CardSummarySkeleton(): ReactNode {
  return (
    <Column accessible gap="md" role="progressbar" aria-label="Loading their card">
      <Row gap="md">
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} />
        <Column fill gap="sm">
          <Skeleton width="55%" height={20} />
          <Skeleton width="70%" height={14} />
        </Column>
      </Row>
      <Skeleton width="60%" height={20} />
    </Column>
  );
}
