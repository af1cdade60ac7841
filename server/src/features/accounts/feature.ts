import { accountRoutes } from "@kithline/domain/accounts/routes";
import type { ServerFeature } from "../../feature";
import { handleRoute } from "../../http/route-handler";
import type { Job } from "../../jobs/jobs";
import { deleteExpiredRateLimits } from "../../security/rate-limits";
import { deleteAccount, revokeAppleTokenJob } from "./account-deletion";
import { confirmEmailChange, requestEmailChange, sendEmailChangeNoticeJob } from "./email-change";
import { deleteExpiredEmailCodes, redeemEmailCode, sendEmailCode } from "./email-codes";
import { revokeCurrentSession, revokeExpiredSessions, revokeOtherSessions } from "./sessions";
import { signInWithApple, signInWithVerifiedEmail } from "./sign-in";

const SIGN_IN_PURPOSE = "sign-in";

const deleteExpiredRowsJob: Job = {
  name: "deleteExpiredRows",
  schedule: "7 * * * *",
  async run(context) {
    await deleteExpiredEmailCodes(context);
    await deleteExpiredRateLimits(context);
    await revokeExpiredSessions(context);
  },
};

export const accountFeature: ServerFeature = {
  jobs: [revokeAppleTokenJob, deleteExpiredRowsJob, sendEmailChangeNoticeJob],
  handlers: [
    handleRoute(accountRoutes.requestSignInCode, (request) => {
      const subject = { purpose: SIGN_IN_PURPOSE, email: request.input.email };
      return sendEmailCode(request, subject, request.ipAddress);
    }),
    handleRoute(accountRoutes.signInWithEmail, async (request) => {
      const { email, code } = request.input;
      await redeemEmailCode(request, { purpose: SIGN_IN_PURPOSE, email }, code);
      return signInWithVerifiedEmail(request, email);
    }),
    handleRoute(accountRoutes.signInWithApple, (request) =>
      signInWithApple(request, request.input, request.ipAddress),
    ),
    handleRoute(accountRoutes.requestEmailChange, requestEmailChange),
    handleRoute(accountRoutes.confirmEmailChange, confirmEmailChange),
    handleRoute(accountRoutes.signOut, revokeCurrentSession),
    handleRoute(accountRoutes.signOutOtherDevices, revokeOtherSessions),
    handleRoute(accountRoutes.deleteAccount, deleteAccount),
  ],
};
