export { SafetyMenuItems } from "./components/SafetyMenuItems";
export { useBlocking } from "./hooks/use-blocking";
export { useReportSheet } from "./hooks/use-report-sheet";
