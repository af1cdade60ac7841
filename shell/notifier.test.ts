import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { notifier } from "./notifier";

jest.mock("expo-notifications", () => {
  const requestsById = new Map();
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(async (request) =>
      requestsById.set(request.identifier, request),
    ),
    getAllScheduledNotificationsAsync: async () => [...requestsById.values()],
    getPermissionsAsync: jest.fn(),
    getLastNotificationResponse: () => ({ notification: { request: { identifier: "launch" } } }),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
  };
});

test("rescheduling moves the date trigger and keeps the text", async () => {
  const notification = { id: "reminder", title: "Send the deck", body: "Ivy Chen" };
  const date = new Date("2030-01-02T09:00:00Z");
  await notifier.schedule({ ...notification, date: new Date("2030-01-01T09:00:00Z") });
  await notifier.reschedule(notification.id, date);

  expect(await notifier.listScheduled()).toEqual([{ ...notification, date }]);
  expect(await Notifications.getAllScheduledNotificationsAsync()).toMatchObject([
    { trigger: { type: "date", date } },
  ]);
});

test("a notification due within a second gets a trigger that iOS accepts", async () => {
  const startTime = Date.now();
  await notifier.schedule({
    id: "reminder",
    title: "Call",
    body: "",
    date: new Date(startTime + 1),
  });

  const [{ trigger }] = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall!;
  expect(trigger.date.getTime()).toBeGreaterThan(startTime + 1_000);
});

test("Android's alarms are set again once after each return to the app", async () => {
  const date = new Date(Date.now() + 3_600_000);
  await notifier.schedule({ id: "reminder", title: "Call", body: "", date });
  jest.mocked(Notifications.scheduleNotificationAsync).mockClear();

  jest.mocked(AppState.addEventListener).mock.lastCall![1]("active");
  await notifier.listScheduled();
  await notifier.listScheduled();

  const expectedCount = Platform.OS === "android" ? 1 : 0;
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("the permission %j reads as %s", async (status, expectedState) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(status);

  expect(await notifier.permissionState()).toBe(expectedState);
});

test("the tap that launched the app is reported and then cleared", () => {
  const listener = jest.fn();
  notifier.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith("launch");
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
