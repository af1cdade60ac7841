import { eq } from "drizzle-orm";
import type { MemberContext } from "../../context";
import { enqueueJob, type Job } from "../../jobs/jobs";
import { getUserRoom } from "../../sockets/rooms";
import { runWrite } from "../../sync/write";
import { usersTable } from "../profile/tables";

export const revokeAppleTokenJob: Job<{ refreshToken: string }> = {
  name: "revokeAppleToken",
  run: ({ appleClient }, { refreshToken }) => appleClient.revokeRefreshToken(refreshToken),
};

export function deleteAccount(context: MemberContext): Promise<void> {
  const { userId } = context;
  const isThisUser = eq(usersTable.id, userId);

  return runWrite(context, [userId], async (write) => {
    // The row lock stops other members from adding references while the hooks run.
    const [user] = await write.db.select().from(usersTable).where(isThisUser).for("update");
    for (const feature of write.features) await feature.beforeAccountDeletion?.(write, userId);
    await write.db.delete(usersTable).where(isThisUser);

    if (user?.appleRefreshToken) {
      await enqueueJob(write, revokeAppleTokenJob, { refreshToken: user.appleRefreshToken });
    }
    write.afterCommit(({ sockets }) => sockets.in(getUserRoom(userId)).disconnectSockets(true));
  });
}
