import { type Circle, circleCollection } from "@kithline/domain/circles/circle";
import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "store/types";
import { selectTable } from "./selectors";

/** My circles by name, with those of events last. */
export const selectCircles = createSelector(
  (state: RootState) => selectTable(state, circleCollection),
  (table): readonly Circle[] =>
    [...table.list()].sort(
      (first, second) =>
        Number(first.eventId !== null) - Number(second.eventId !== null) ||
        first.name.localeCompare(second.name),
    ),
);

/** Returns `undefined` unless I am a member. A detached copy does not count. */
export function selectJoinedCircle(state: RootState, circleId: string): Circle | undefined {
  const circle = selectTable(state, circleCollection).get(circleId);
  return circle?.isDetached ? undefined : circle;
}
