import * as Notifications from "expo-notifications";
import { common } from "../../strings/common";
import type { NotificationPermission, Notifier } from "./notifierTypes";
import type { Reminder } from "./reminder";

const channelId = "reminders";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function contentOf({
  title,
  body,
  href,
}: Omit<Reminder, "at">): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: { href } };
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
    // Those that stay are replaced in place, so none is lost if the app is suspended halfway.
    const wanted = new Set(reminders.map(({ id }) => id));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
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
    Notifications.clearLastNotificationResponse();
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
