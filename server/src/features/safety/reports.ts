import { createNotFoundError } from "@kithline/domain/errors";
import { createReport } from "@kithline/domain/safety/commands";
import { REPORT_REASON_LABELS } from "@kithline/domain/safety/report";
import { joinNonEmpty } from "@kithline/domain/text";
import { eq } from "drizzle-orm";
import type { Config } from "../../config";
import type { MemberContext } from "../../context";
import { enqueueJob, type Job } from "../../jobs/jobs";
import { consumeRateLimit, type RateLimit } from "../../security/rate-limits";
import { handleCommand } from "../../sync/command-handler";
import { signMediaUrl } from "../media/media-urls";
import { selectReportedContent } from "./report-targets";
import { type ReportRow, reportsTable } from "./tables";

const REPORTS_PER_ACCOUNT: RateLimit = {
  name: "reports",
  maxCount: 30,
  windowSeconds: 60 * 60,
  message: "You've sent a lot of reports.",
};

/** Marks each line of users' text, so that it cannot pass for a field of the email. */
function quoteText(text: string): string {
  return text.replace(/^/gm, "> ");
}

function formatReport(config: Config, report: ReportRow): string {
  const { reportedUserId, mediaId, details, content } = report;
  const lines = [
    `Report: ${report.id}`,
    `Reason: ${REPORT_REASON_LABELS[report.reason]}`,
    `Target: ${report.targetType} ${report.targetId}`,
    `Reported member: ${reportedUserId}`,
    `Reported by: ${report.reporterId}`,
    mediaId && `File: ${signMediaUrl({ config, userId: reportedUserId }, mediaId)}`,
    content && `\nReported content:\n${quoteText(content)}`,
    details && `\nDetails from the reporter:\n${quoteText(details)}`,
  ];
  return joinNonEmpty(lines, "\n");
}

export const mailReportJob: Job<{ reportId: string }> = {
  name: "mailReport",
  async run({ db, config, mailer, logger }, { reportId }) {
    const [report] = await db.select().from(reportsTable).where(eq(reportsTable.id, reportId));
    if (!report) return;
    if (!config.SUPPORT_EMAIL) {
      logger.warn({ reportId }, "report stored but not mailed, because SUPPORT_EMAIL is not set");
      return;
    }
    await mailer.sendMail({
      to: config.SUPPORT_EMAIL,
      subject: `Reported ${report.targetType}: ${REPORT_REASON_LABELS[report.reason]}`,
      text: formatReport(config, report),
    });
  },
};

export const reportHandler = handleCommand(createReport, {
  prepare: (request) => consumeRateLimit(request, REPORTS_PER_ACCOUNT, request.userId),
  async execute(request) {
    const { id: _idempotencyKey, ...fields } = request.input;
    const [reportedContent] = await selectReportedContent(request, fields);
    if (!reportedContent) throw createNotFoundError(fields.targetType);

    const [report] = await request.db
      .insert(reportsTable)
      .values({ ...fields, ...reportedContent, reporterId: request.userId, createdAt: request.now })
      .returning({ reportId: reportsTable.id });
    if (report) await enqueueJob(request, mailReportJob, report);
  },
});

export function listOwnReports({ db, userId }: MemberContext): Promise<object[]> {
  const { targetType, targetId, reason, details, createdAt, reporterId } = reportsTable;
  return db
    .select({ targetType, targetId, reason, details, createdAt })
    .from(reportsTable)
    .where(eq(reporterId, userId));
}
