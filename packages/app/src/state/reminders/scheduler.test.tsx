import { AppState } from "react-native";
import { system } from "../../../../../apps/mobile/testing/notifications";
import { notifier } from "../../services/reminders/notifier";
import { startReminders } from "./scheduler";

jest.mock("../records", () => ({
  localValue: (_, value) => ({ read: async () => value, set: async (next) => (value = next) }),
}));
jest.useFakeTimers();

const HOUR = 3_600_000;
const reminder = (id, hours) => ({
  id,
  at: Date.now() + hours * HOUR,
  title: "Họp giao ban",
  body: "",
  href: `/work/${id}`,
});
const scheduledIds = () => [...system.scheduled.keys()];

test("the phone's schedule follows the reminders, even as the app is left, until sign-out", async () => {
  AppState.currentState = "active";
  let reminders = [reminder("past", -1), reminder("a", 1), reminder("b", 2)];
  const watch = jest.fn(() => () => {});
  const stop = startReminders([{ collect: async () => reminders, watch }]);
  await jest.runAllTimersAsync();
  expect(scheduledIds()).toEqual(["a", "b"]);
  expect(system.scheduled.get("a")).toMatchObject({
    content: { sound: true },
    trigger: { type: "date", timestamp: reminders[1].at, channelId: "reminders" },
  });

  reminders = [reminders[2], reminder("c", 3)];
  watch.mock.calls[0][0]();
  AppState.addEventListener.mock.calls.at(-1)[1]("background");
  await jest.advanceTimersByTimeAsync(0);
  expect(scheduledIds()).toEqual(["b", "c"]);

  stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(scheduledIds()).toEqual([]);
});

test("a tap that launched the app opens its screen once, and never for the next user", async () => {
  const open = jest.fn();
  const tap = (href) => system.tap({ content: { data: { href } } });
  tap("/work/a");
  notifier.onOpen(open)();
  notifier.onOpen(open)();
  tap("/work/b");
  await notifier.clear();
  notifier.onOpen(open)();
  expect(open.mock.calls).toEqual([["/work/a"]]);
});
