import type { AppFeature } from "core/features/feature";
import { ToastPlacement } from "./components/ToastPlacement";

export const toastsFeature: AppFeature = { slots: { session: ToastPlacement } };
