import * as z from "zod";
import { LIMITS } from "../limits";
import { createTextSchema } from "../validation";

export const REPORT_TARGET_TYPES = ["member", "message", "post"] as const;
export const REPORT_REASONS = [
  "spam",
  "harassment",
  "offensive",
  "impersonation",
  "other",
] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: "Spam or scam",
  harassment: "Harassment",
  offensive: "Offensive content",
  impersonation: "Impersonation",
  other: "Something else",
};

export interface ReportTarget {
  targetType: (typeof REPORT_TARGET_TYPES)[number];
  targetId: string;
}

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, "Choose a reason."),
  details: createTextSchema("Details", LIMITS.textLength).default(""),
});
