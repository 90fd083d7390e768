import type { NotificationPermission, Notifier } from "./notifierTypes";
import type { Reminder } from "./reminder";

const MINUTE_MS = 60_000;

// A page cannot schedule notifications, so reminders come only while it is open.
let waiting: readonly Reminder[] = [];
let openRoute: ((href: string) => void) | undefined;

function permission(): NotificationPermission {
  if (!("Notification" in window)) return "denied";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

async function show({ id, title, body, href }: Omit<Reminder, "at">): Promise<void> {
  if (permission() !== "granted") return;
  const options = { body, tag: id, icon: "/icon-192.png", data: { href } };
  // Phones refuse the constructor. A tap on the worker's goes to public/worker.js.
  const registration = await navigator.serviceWorker?.getRegistration();
  if (registration?.active) return registration.showNotification(title, options);
  new Notification(title, options).addEventListener("click", () => {
    window.focus();
    openRoute?.(href);
  });
}

/** Each minute on the minute, since one long timer would stand still while the computer sleeps. */
function showDue(): void {
  const now = Date.now();
  const due = waiting.filter(({ at }) => at <= now);
  waiting = waiting.filter(({ at }) => at > now);
  due.forEach((reminder) => void show(reminder).catch(console.warn));
  setTimeout(showDue, MINUTE_MS - (now % MINUTE_MS));
}
showDue();

navigator.serviceWorker?.addEventListener("message", ({ data }) => {
  if (typeof data?.open === "string") openRoute?.(data.open);
});

export const notifier: Notifier = {
  asksUnprompted: false,
  permission: async () => permission(),
  async askPermission() {
    if (permission() === "undetermined") await Notification.requestPermission();
    return permission();
  },
  show,
  async schedule(reminders) {
    waiting = reminders;
  },
  async clear() {
    waiting = [];
    const registration = await navigator.serviceWorker?.getRegistration();
    // Safari has none outside an installed app.
    for (const shown of (await registration?.getNotifications?.()) ?? []) shown.close();
  },
  onOpen(listener) {
    openRoute = listener;
    return () => (openRoute = undefined);
  },
};
