export { ContactChoiceLine } from "./components/ContactChoiceLine";
export { ContactMenuItems } from "./components/ContactMenuItems";
export { ContactPickerSheet } from "./components/ContactPickerSheet";
export { MemberContactMenuItem } from "./components/MemberContactMenuItem";
export { useDuplicateMatches, useDuplicateSearchPreparation } from "./hooks/use-duplicate-matches";
