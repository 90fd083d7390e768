// The native halves of expo-background-task and expo-task-manager.
const EVENT_NAME = "TaskManager.executeTask";
const registered = new Set();
let finish;

const manager = Object.assign(new globalThis.expo.NativeModule(), {
  __expo_module_name__: "ExpoTaskManager",
  EVENT_NAME,
  isTaskRegisteredAsync: async (name) => registered.has(name),
  notifyTaskFinishedAsync: async (_name, { result }) => finish(result === 1 ? "success" : "failed"),
});

export const backgroundModules = {
  ExpoTaskManager: manager,
  ExpoBackgroundTask: {
    getStatusAsync: async () => 2,
    registerTaskAsync: async (name) => registered.add(name),
  },
};

/** The system runs the registered task, and waits for its result. */
export async function wakeApp() {
  await new Promise((resolve) => setTimeout(resolve));
  const [taskName] = registered;
  return new Promise((resolve) => {
    finish = resolve;
    manager.emit(EVENT_NAME, { executionInfo: { eventId: "1", taskName } });
  });
}
