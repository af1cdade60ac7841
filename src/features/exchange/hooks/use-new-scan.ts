import { deriveContactId } from "@kithline/domain/exchange/meeting";
import { createId } from "@kithline/domain/ids";
import { useState } from "react";
import { getServerNow } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

export interface ScanIdentity {
  id: string;
  at: string;
  /** The id that a new contact gets. */
  contactId: string;
}

/** Fixes a scan's ids and time when its preview opens, so that saving twice logs it once. */
export function useNewScan(): ScanIdentity {
  const dispatch = useAppDispatch();
  const [scan] = useState(() => {
    const id = createId();
    return { id, at: dispatch(getServerNow()), contactId: deriveContactId(id) };
  });
  return scan;
}
