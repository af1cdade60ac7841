import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { sessionEnded } from "store/session/actions";

/** A small choice that this device remembers for the signed-in member. It must be JSON. */
export interface Preference<Value> {
  /** Stored on devices, so renaming it forgets the choice. */
  key: string;
  defaultValue: Value;
}

export type PreferencesState = Record<string, unknown>;

const initialState: PreferencesState = {};

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferenceChanged(state, action: PayloadAction<{ key: string; value: unknown }>) {
      state[action.payload.key] = action.payload.value;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { preferenceChanged } = preferencesSlice.actions;

export function selectPreference<Value>(
  state: { preferences: PreferencesState },
  { key, defaultValue }: Preference<Value>,
): Value {
  return (state.preferences[key] as Value | undefined) ?? defaultValue;
}
