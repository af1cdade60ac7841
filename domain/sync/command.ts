import type { ParsedInput, Route } from "../api/route";
import type { RecordTransaction } from "./record-transaction";

/** How a waiting or refused write is listed to the user. */
export interface CommandDescription {
  title: string;
  /** What the user typed, so that a refusal loses none of it. */
  typedValues?: readonly (string | null | undefined)[];
}

/** A write that works offline: the device applies it at once, and the server when it arrives. */
export interface Command<R extends Route = Route, Context = unknown, Result = unknown> {
  /** Stored in device outboxes, so renaming it needs a migration. */
  name: string;
  route: R;
  /**
   * The effect on the writer's own records. It must be deterministic, and harmless when the
   * records already include it, because a device replays unconfirmed commands after each pull.
   *
   * `context` holds facts that the input cannot be trusted with, such as a member's card. The
   * device passes its own copy, which is never sent, and the server looks them up itself.
   */
  apply(records: RecordTransaction, input: ParsedInput<R>, context: Context): Promise<Result>;
  describe(input: ParsedInput<R>, context: Context): CommandDescription;
  /** Identifies a replay that has no `Idempotency-Key` header: the id of the new record. */
  getDefaultIdempotencyKey?(input: ParsedInput<R>): string;
  /** Keys whose writes are sent in order, beyond the ids of the records that `apply` touches. */
  getOrderingKeys?(input: ParsedInput<R>): string[];
  /** Makes the outbox send the input as this socket event instead of calling `route`. */
  socketEvent?: string;
}

export function defineCommand<R extends Route, Context = void, Result = void>(
  command: Command<R, Context, Result>,
): Command<R, Context, Result> {
  return command;
}
