export { ContactMenuItems } from "./components/ContactMenuItems";
export { ContactPickerSheet } from "./components/ContactPickerSheet";
export { useDuplicateMatches } from "./hooks/use-duplicate-matches";
