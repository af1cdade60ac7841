import { type Circle, circleCollection } from "@kithline/domain/circles/circle";
import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "store/types";
import { selectTable } from "./selectors";

/** My circles, sorted by name. */
export const selectCircles = createSelector(
  (state: RootState) => selectTable(state, circleCollection),
  (table): readonly Circle[] =>
    [...table.list()].sort((first, second) => first.name.localeCompare(second.name)),
);
