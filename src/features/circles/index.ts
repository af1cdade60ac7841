export { useCircleNotices } from "./hooks/use-circle-notices";
export { useCircles } from "./hooks/use-circles";
