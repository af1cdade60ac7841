export { MediaTile } from "./components/MediaTile";
