import type { Circle } from "@kithline/domain/circles/circle";
import { selectJoinedCircle } from "store/records/circle-selectors";
import { useAppSelector } from "store/use-store";

export function useJoinedCircle(circleId: string): Circle | undefined {
  return useAppSelector((state) => selectJoinedCircle(state, circleId));
}
