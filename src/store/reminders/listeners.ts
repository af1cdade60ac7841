import { createGoal } from "@kithline/domain/goals/commands";
import { createReminder } from "@kithline/domain/reminders/commands";
import { haveTablesChanged } from "store/records/selectors";
import { sessionEnded } from "store/session/actions";
import type { RootState, StartAppListening } from "store/types";
import { reconcileNotifications } from "./notification-schedule";
import { selectAreRemindersLoading, SOURCE_COLLECTIONS } from "./selectors";
import { deviceChecked } from "./slice";
import { requestNotificationPermission } from "./thunks";

const NOTIFYING_COMMAND_NAMES = [createReminder.name, createGoal.name];

function hasNewNotifyingWrite({ sync }: RootState, { sync: previousSync }: RootState): boolean {
  if (!previousSync.isLoaded) return false;
  const newEntries = sync.outboxEntries.slice(previousSync.outboxEntries.length);
  return newEntries.some(({ commandName }) => NOTIFYING_COMMAND_NAMES.includes(commandName));
}

export function startNotificationListeners(startListening: StartAppListening): void {
  let lastOperation = Promise.resolve();

  /** Operations run one at a time. After a failure, the next one starts from the device's state. */
  function enqueueOperation(operation: () => Promise<void>): void {
    lastOperation = lastOperation.then(operation).catch(() => undefined);
  }

  startListening({
    predicate: (action, state, previousState) =>
      !selectAreRemindersLoading(state) &&
      (deviceChecked.match(action) ||
        selectAreRemindersLoading(previousState) ||
        haveTablesChanged(state, previousState, SOURCE_COLLECTIONS)),
    async effect(_action, { cancelActiveListeners, delay, getState, extra: { services } }) {
      // Yielding lets the screen draw first, and folds a burst of changes into one run.
      cancelActiveListeners();
      await delay(0);
      enqueueOperation(() =>
        reconcileNotifications(getState(), services.notifier, services.getDeviceTime()),
      );
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, { extra }) => enqueueOperation(() => extra.services.notifier.clearAll()),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.notifications.permission === "undetermined" &&
      hasNewNotifyingWrite(state, previousState),
    effect: (_action, { dispatch }) => dispatch(requestNotificationPermission()),
  });
}
