import type { Job } from "../../jobs/jobs";
import { runWrite } from "../../sync/write";

/** Makes devices reload the records, other than contacts, that show a member's changed card. */
export const refreshCardCopiesJob: Job<{ memberId: string }> = {
  name: "refreshCardCopies",
  run: (context, { memberId }) =>
    runWrite(context, [], async (write) => {
      for (const feature of write.features) await feature.markCardCopiesChanged?.(write, memberId);
    }),
};
