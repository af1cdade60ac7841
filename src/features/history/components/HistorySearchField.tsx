import { memo, type ReactNode, useEffect, useRef, useState } from "react";
import { SearchField } from "shared/components/SearchField";
import type { HistoryFilter } from "../history-filter";

// A search can read the whole history, so it starts at a pause in the typing.
const SEARCH_DELAY_MS = 100;

interface HistorySearchFieldProps {
  onChange: (patch: Pick<HistoryFilter, "query">) => void;
}

/** Holds the typed text itself, so that a keystroke redraws nothing else. */
export const HistorySearchField = memo(function HistorySearchField({
  onChange,
}: HistorySearchFieldProps): ReactNode {
  const [text, setText] = useState("");
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function changeText(query: string): void {
    setText(query);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onChange({ query }), SEARCH_DELAY_MS);
  }

  return (
    <SearchField
      autoFocus
      label="Search history"
      placeholder="Name, place or topic"
      value={text}
      onChangeText={changeText}
    />
  );
});
