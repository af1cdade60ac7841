import { useState } from "react";
import { selectIsOnline } from "store/network/slice";
import { useAppSelector } from "store/use-store";

/** Images and players never retry. `reloadKey` changes when the connection returns after a failure. */
export function useReloadKey(): { reloadKey: number; markFailed: () => void } {
  const isOnline = useAppSelector(selectIsOnline);
  const [wasOnline, setWasOnline] = useState(isOnline);
  const [hasFailed, setHasFailed] = useState(false);
  const [reloadKey, setReloadKey] = useState(0);

  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && hasFailed) {
      setHasFailed(false);
      setReloadKey(reloadKey + 1);
    }
  }
  return { reloadKey, markFailed: () => setHasFailed(true) };
}
