import { useState } from "react";
import { getServerNow } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

/** Returns the instant at which the component mounted, on the server's clock. */
export function useMountInstant(): string {
  const dispatch = useAppDispatch();
  const [instant] = useState(() => dispatch(getServerNow()));
  return instant;
}
