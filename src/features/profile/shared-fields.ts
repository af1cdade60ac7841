import { type Card, SHAREABLE_FIELDS, type ShareableField } from "@kithline/domain/profile/card";
import { formatCount, formatList } from "shared/utils/format";

/** Lists what is on a card, as "name, role, email and 2 links". */
export function describeSharedFields(card: Card): string {
  const linkCount = card.socialLinks?.length ?? 0;
  const labels = [
    "name",
    (card.title ?? card.company) && "role",
    card.photoUrl && "photo",
    card.phone && "phone",
    card.email && "email",
    card.bio && "bio",
    linkCount > 0 && formatCount(linkCount, "link"),
  ];
  return formatList(labels.flatMap((label) => label || []));
}

/** The result is in a fixed order, so that switching a field twice changes nothing. */
export function toggleSharedField(
  sharedFields: readonly ShareableField[],
  field: ShareableField,
  isShared: boolean,
): ShareableField[] {
  return SHAREABLE_FIELDS.filter((other) =>
    other === field ? isShared : sharedFields.includes(other),
  );
}
