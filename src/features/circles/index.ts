export { useCircles } from "./hooks/use-circles";
