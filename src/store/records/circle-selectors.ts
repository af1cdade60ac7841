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
