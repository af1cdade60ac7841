import type { Circle } from "@kithline/domain/circles/circle";
import { selectCircles } from "store/records/circle-selectors";
import { useAppSelector } from "store/use-store";

/** My circles by name, with those of events last. */
export function useCircles(): readonly Circle[] {
  return useAppSelector(selectCircles);
}
