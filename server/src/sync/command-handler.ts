import type { Route, RouteResponse } from "@kithline/domain/api/route";
import { createValidationError } from "@kithline/domain/errors";
import type { Collection, SyncedRecord } from "@kithline/domain/sync/collection";
import type { Command } from "@kithline/domain/sync/command";
import type { RecordTransaction } from "@kithline/domain/sync/record-transaction";
import { idSchema } from "@kithline/domain/validation";
import type { MemberRequest, RouteHandler } from "../http/route-handler";
import { executeOnce } from "./idempotency";
import { runWrite, type Write } from "./write";

export type CommandRequest<R extends Route> = MemberRequest<R> &
  Write & { records: RecordTransaction };

interface CommandHandlerOptions<R extends Route, Result> {
  /**
   * Runs before the transaction. It is the place for rate limits, and it may return other members
   * to lock up front.
   */
  prepare?(request: MemberRequest<R>): Promise<readonly string[] | void>;
  /** Replaces the default, which is `command.apply` with no context. Return ids, not content. */
  execute?(request: CommandRequest<R>): Promise<Result>;
  /** Builds the response, also for a replay. `undefined` answers 204: the record is gone. */
  respond?(request: CommandRequest<R>, result: Result): Promise<RouteResponse<R> | undefined>;
}

/** Serves `command` on its route and its socket event, at most once per idempotency key. */
export function handleCommand<R extends Route, Context, ApplyResult, Result = ApplyResult>(
  command: Command<R, Context, ApplyResult>,
  options: CommandHandlerOptions<R, Result> = {},
): RouteHandler {
  async function execute(request: CommandRequest<R>): Promise<Result> {
    if (options.execute) return options.execute(request);
    const result = await command.apply(request.records, request.input, undefined as Context);
    return result as unknown as Result;
  }

  async function handle(request: MemberRequest<R>): Promise<unknown> {
    const headerKey = idSchema.optional().safeParse(request.idempotencyKey);
    if (headerKey.error) throw createValidationError("The Idempotency-Key must be a UUID.");
    const key = headerKey.data ?? command.getDefaultIdempotencyKey?.(request.input);
    const otherUserIds = (await options.prepare?.(request)) ?? [];

    return runWrite(request, [request.userId, ...otherUserIds], async (write) => {
      const records = await write.lockRecords(request.userId);
      const commandRequest = { ...request, ...write, records };
      const result = key
        ? await executeOnce(commandRequest, command.name, key, () => execute(commandRequest))
        : await execute(commandRequest);
      // Saving first runs the triggers, so that the response has current derived fields.
      await write.flushRecords(request.userId);
      return options.respond?.(commandRequest, result);
    });
  }

  return { route: command.route, socketEvent: command.socketEvent, handle };
}

/** A `respond` option for a command that returns the id of the record that it wrote. */
export function respondWithRecord<Item extends SyncedRecord>(
  collection: Collection<Item>,
): (request: { records: RecordTransaction }, id: string) => Promise<Item | undefined> {
  return ({ records }, id) => records.get(collection, id);
}
