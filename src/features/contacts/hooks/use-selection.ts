import { useCallback, useState } from "react";

interface Selection {
  selectedIds: ReadonlySet<string>;
  toggleId: (id: string) => void;
  selectIds: (ids: readonly string[]) => void;
}

export function useSelection(initialIds: readonly string[] = []): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(() => new Set(initialIds));
  const toggleId = useCallback((id: string) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);
  const selectIds = useCallback((ids: readonly string[]) => setSelectedIds(new Set(ids)), []);
  return { selectedIds, toggleId, selectIds };
}
