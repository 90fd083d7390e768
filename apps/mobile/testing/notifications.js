// The native half of expo-notifications.
import { Platform } from "react-native";

/** The name tells Expo that the module sends its own events. */
const emitting = (name) =>
  Object.assign(new globalThis.expo.NativeModule(), { __expo_module_name__: name });
const emitter = emitting("ExpoNotificationsEmitter");
let lastResponse = null;

/** What the system holds, and what its user does. */
export const system = {
  permission: { granted: false, canAskAgain: true },
  channels: new Set(),
  scheduled: new Map(),
  presented: [],
  tap({ content: { data, ...content } }) {
    const payload = Platform.OS === "android" ? { dataString: JSON.stringify(data) } : { data };
    lastResponse = { notification: { request: { content: { ...content, ...payload } } } };
    emitter.emit("onDidReceiveNotificationResponse", lastResponse);
  },
};

export const notificationModules = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => system.permission,
    async requestPermissionsAsync() {
      // Android 13 shows no prompt until a channel exists.
      if (Platform.OS === "ios" || system.channels.size > 0) system.permission = { granted: true };
      return system.permission;
    },
  },
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id) => system.channels.add(id),
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (identifier, content, trigger) =>
      trigger?.type === "date"
        ? system.scheduled.set(identifier, { identifier, content, trigger })
        : system.presented.push(`${content.title}: ${content.body}`),
    getAllScheduledNotificationsAsync: async () => [...system.scheduled.values()],
    cancelScheduledNotificationAsync: async (id) => system.scheduled.delete(id),
    cancelAllScheduledNotificationsAsync: async () => system.scheduled.clear(),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsHandlerModule: emitting("ExpoNotificationsHandlerModule"),
  ExpoPushTokenManager: emitting("ExpoPushTokenManager"),
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: jest.fn() },
  ExpoNotificationsEmitter: Object.assign(emitter, {
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
  }),
  // It holds no push token, since the app never asks for one.
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
};
