import type { FastifyInstance } from "fastify";
import type { MemberContext, ServerContext } from "./context";
import type { MediaUse } from "./features/media/media-use";
import type { RouteHandler } from "./http/route-handler";
import type { Job } from "./jobs/jobs";
import type { Repository } from "./sync/repository";
import type { Write } from "./sync/write";

/** Everything that one feature adds to the server. */
export interface ServerFeature {
  handlers?: readonly RouteHandler[];
  repositories?: readonly Repository[];
  jobs?: readonly Job<never>[];
  mediaUses?: readonly MediaUse[];
  /** Registers routes that are not JSON (pages, files) in their own Fastify scope. */
  registerRawRoutes?(app: FastifyInstance, context: ServerContext): Promise<void>;
  /** Marks the records that embed a member's card as changed, after the member has edited it. */
  markCardCopiesChanged?(write: Write, memberId: string): Promise<void>;
  /**
   * Runs before the user's row is deleted and foreign keys cascade. This is where a feature tells
   * other members' change feeds about what they are losing.
   */
  beforeAccountDeletion?(write: Write, userId: string): Promise<void>;
  /**
   * Adds named lists to "Download all my data", for what no registered collection holds, such as
   * older messages and posts.
   */
  exportUnsyncedData?(context: MemberContext): Promise<Record<string, readonly object[]>>;
}
