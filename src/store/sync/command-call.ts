import type { ParsedInput, Route, RouteInput } from "@kithline/domain/api/route";
import type { Command } from "@kithline/domain/sync/command";
import type { PickedMedia } from "core/services/data-services";

export interface CommandOptions<R extends Route, Context> {
  /** The device's copy of the facts that the server looks up itself. See `Command.apply`. */
  context?: Context;
  /** Uploaded first. Put `media.uri` in `input[field]`, and the outbox swaps in the URL. */
  attachment?: { field: keyof RouteInput<R> & string; media: PickedMedia };
  /** Takes the place of a refused entry, so that the writes waiting on it follow this one. */
  replacedEntryId?: string;
}

export interface CommandCall {
  command: Command;
  input: object;
  isInputParsed?: true;
  context?: unknown;
  attachment?: { field: string; media: PickedMedia };
  replacedEntryId?: string;
}

/** Type-checks one element of the list that `submitCommands` takes. */
export function buildCommandCall<R extends Route, Context>(
  command: Command<R, Context>,
  input: RouteInput<R>,
  options?: CommandOptions<R, NoInfer<Context>>,
): CommandCall {
  return { command, input, ...options };
}

/** For bulk input that is valid by construction. Only the server validates it again. */
export function buildParsedCommandCall<R extends Route>(
  command: Command<R, void>,
  input: ParsedInput<R>,
): CommandCall {
  return { command, input, isInputParsed: true };
}
