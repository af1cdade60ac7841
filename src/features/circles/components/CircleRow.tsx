import type { ReactNode } from "react";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow, type ListRowProps } from "shared/components/ListRow";
import { type DisplayedCircle, formatCircleSummary, getCircleKind } from "../circle-display";

export function CircleBadge({
  circle,
  size,
}: {
  circle: DisplayedCircle;
  size?: number;
}): ReactNode {
  const { icon, tone } = getCircleKind(circle);
  return <IconBadge icon={icon} tone={tone} size={size} />;
}

export function CircleRow({
  circle,
  ...rowProps
}: { circle: DisplayedCircle } & Partial<ListRowProps>): ReactNode {
  return (
    <ListRow
      leading={<CircleBadge circle={circle} />}
      title={circle.name}
      subtitle={formatCircleSummary(circle)}
      {...rowProps}
    />
  );
}
