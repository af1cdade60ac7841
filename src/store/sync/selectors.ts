import type { ParsedInput, Route } from "@kithline/domain/api/route";
import type { Command } from "@kithline/domain/sync/command";
import type { RootState } from "store/types";
import type { OutboxEntry } from "./outbox-entry";

export type CommandEntry<R extends Route, Context> = OutboxEntry & {
  input: ParsedInput<R>;
  context: Context;
};

export function selectOutboxEntries(state: RootState): readonly OutboxEntry[] {
  return state.sync.outboxEntries;
}

export function selectFailureMessage(state: RootState, entryId: string): string | undefined {
  return state.sync.failureMessages[entryId];
}

export function selectRefusedCount(state: RootState): number {
  return selectOutboxEntries(state).filter((entry) => entry.refusal).length;
}

/** The unaccepted entries of one command. The array is new each time: compare it shallowly. */
export function selectCommandEntries<R extends Route, Context>(
  state: RootState,
  command: Command<R, Context>,
): CommandEntry<R, Context>[] {
  return filterCommandEntries(selectOutboxEntries(state), command);
}

export function filterCommandEntries<R extends Route, Context>(
  entries: readonly OutboxEntry[],
  command: Command<R, Context>,
): CommandEntry<R, Context>[] {
  const commandEntries = entries.filter((entry) => entry.commandName === command.name);
  return commandEntries as CommandEntry<R, Context>[];
}
