export { CircleRow } from "./components/CircleRow";
export { useCircleNotices } from "./hooks/use-circle-notices";
export { useCircles } from "./hooks/use-circles";
export { useJoinedCircle } from "./hooks/use-joined-circle";
