import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { announceArrived } from "./inbox/announce";
import { launch } from "./launch";
import { scheduleOnce } from "./reminders/scheduler";
import { REMINDER_SOURCES } from "./reminders/sources";
import { session$, syncNow } from "./session";

/**
 * Lets a closed app send its edits and hear its notices, as often as the system allows. The entry
 * file imports this, because Android runs the task without loading any screen.
 */

const TASK = "check-for-news";
/** The least that Android takes. iOS treats it as a wish. */
const MINUTES_BETWEEN = 15;

defineTask(TASK, async () => {
  await launch();
  if (session$.status.peek() !== "signedIn") return BackgroundTaskResult.Success;
  const hasSynced = await syncNow();
  await announceArrived();
  // A meeting that was moved must not ring at its old time.
  await scheduleOnce(REMINDER_SOURCES);
  return hasSynced ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
});

registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN }).catch(console.warn);
