import type { TimelineItem } from "@kithline/domain/timeline/item";
import type { ReactNode } from "react";
import { useChatLabel } from "features/timeline";
import { formatItemTitle } from "../history-text";

export function ItemTitle({ item }: { item: TimelineItem }): ReactNode {
  const chatLabel = useChatLabel(item);
  if (!chatLabel) return formatItemTitle(item);
  return `${chatLabel} ${item.kind === "message" ? "with" : "from"} ${item.contact.name}`;
}
