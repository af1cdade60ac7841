export { SavedListFooter } from "./components/SavedListFooter";
export { StaleListNotice } from "./components/StaleListNotice";
export { type SavedListResult, useSavedList } from "./hooks/use-saved-list";
