export { PlaceField } from "./components/PlaceField";
export { useCurrentPlace } from "./hooks/use-current-place";
