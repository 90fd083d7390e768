import * as Notifications from "expo-notifications";
import { common } from "../../strings/common";
import type { NotificationPermission, Notifier } from "./notifierTypes";
import type { Reminder } from "./reminder";

const channelId = "reminders";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function contentOf({
  title,
  body,
  href,
}: Omit<Reminder, "at">): Notifications.NotificationContentInput {
  return { title, body, data: { href } };
}

function stateOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

async function ensureChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: common("reminders"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifier: Notifier = {
  asksUnprompted: true,
  permission: async () => stateOf(await Notifications.getPermissionsAsync()),
  async askPermission() {
    // Android 13 shows no prompt until a channel exists.
    await ensureChannel();
    return stateOf(await Notifications.requestPermissionsAsync());
  },
  async show(notice) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: notice.id,
      content: contentOf(notice),
      trigger: { channelId },
    });
  },
  async schedule(reminders) {
    await ensureChannel();
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const reminder of reminders) {
      await Notifications.scheduleNotificationAsync({
        identifier: reminder.id,
        content: contentOf(reminder),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: reminder.at,
          channelId,
        },
      });
    }
  },
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onOpen(listener) {
    const open = (response: Notifications.NotificationResponse | null): void => {
      const href = response?.notification.request.content.data?.href;
      if (typeof href !== "string") return;
      Notifications.clearLastNotificationResponse();
      listener(href);
    };
    // A tap that launched the app came before this listener.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
