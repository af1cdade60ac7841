import type { ServerFeature } from "../../feature";
import { scanHandler } from "./scans";

export const exchangeFeature: ServerFeature = { handlers: [scanHandler] };
