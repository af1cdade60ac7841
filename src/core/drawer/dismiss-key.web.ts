import type { Unsubscribe } from "core/services/data-services";

export function subscribeToDismissKey(listener: () => void): Unsubscribe {
  function handleKeyDown({ key, repeat, isComposing }: KeyboardEvent): void {
    if (key !== "Escape" || repeat || isComposing) return;
    // A second modal, such as the media viewer, covers the sheet and handles the key itself.
    if (document.querySelectorAll("[aria-modal=true]").length === 1) listener();
  }
  // A text input stops key events from bubbling.
  document.addEventListener("keydown", handleKeyDown, { capture: true });
  return () => document.removeEventListener("keydown", handleKeyDown, { capture: true });
}
