import { useCallback } from "react";
import { useAppDispatch, useAppSelector } from "store/use-store";
import { type Preference, preferenceChanged, selectPreference } from "./slice";

export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => void] {
  const dispatch = useAppDispatch();
  const { key } = preference;
  const value = useAppSelector((state) => selectPreference(state, preference));
  const setValue = useCallback(
    (newValue: Value) => void dispatch(preferenceChanged({ key, value: newValue })),
    [dispatch, key],
  );
  return [value, setValue];
}
