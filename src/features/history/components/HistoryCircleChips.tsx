import type { Circle } from "@kithline/domain/circles/circle";
import CircleDashedIcon from "lucide-react-native/icons/circle-dashed";
import type { ReactNode } from "react";
import { Chip, ChipScroller } from "shared/components/Chip";
import { selectCircles } from "store/records/circle-selectors";
import { useAppSelector } from "store/use-store";

interface HistoryCircleChipsProps {
  selectedId: string | undefined;
  onSelect: (circle: Circle | null) => void;
}

export function HistoryCircleChips({ selectedId, onSelect }: HistoryCircleChipsProps): ReactNode {
  const circles = useAppSelector(selectCircles);
  if (circles.length === 0) return null;
  return (
    <ChipScroller>
      {circles.map((circle) => (
        <Chip
          key={circle.id}
          role="checkbox"
          icon={CircleDashedIcon}
          label={circle.name}
          isSelected={circle.id === selectedId}
          onPress={() => onSelect(circle.id === selectedId ? null : circle)}
        />
      ))}
    </ChipScroller>
  );
}
