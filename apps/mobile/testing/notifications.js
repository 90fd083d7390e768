// Stands in for expo-notifications. Triggers are read by the library's own parser.
const { parseTrigger } = jest.requireActual("expo-notifications/src/scheduleNotificationAsync");
const listeners = new Set();
let lastResponse = null;

/** What the system holds, and what its user does. */
export const system = {
  permission: { granted: false, canAskAgain: true },
  scheduled: new Map(),
  tap(request) {
    lastResponse = { notification: { request } };
    for (const listener of listeners) listener(lastResponse);
  },
};

export const { SchedulableTriggerInputTypes } = jest.requireActual(
  "expo-notifications/src/Notifications.types",
);
export const { AndroidImportance } = jest.requireActual(
  "expo-notifications/src/NotificationChannelManager.types",
);
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const getPermissionsAsync = async () => system.permission;
export const requestPermissionsAsync = jest.fn(async () => (system.permission = { granted: true }));
export const cancelAllScheduledNotificationsAsync = async () => system.scheduled.clear();
export const cancelScheduledNotificationAsync = async (id) => system.scheduled.delete(id);
export const getAllScheduledNotificationsAsync = async () => [...system.scheduled.values()];
export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => (lastResponse = null);

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  system.scheduled.set(identifier, { identifier, content, trigger: parseTrigger(trigger) });
}

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
