import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { calls, session } from "./deviceSession";
import { keepInSync } from "./syncTriggers";

jest.mock("./files/taskFiles", () => ({ taskFiles: () => ({ catchUp: jest.fn() }) }));
jest.useFakeTimers();

test("a phone syncs on reconnecting, on return and on the timer, and soon after a failure", async () => {
  const sync = jest.fn(async () => true);
  session.current = { syncer: { sync } };
  keepInSync();
  const [onNetwork] = addNetworkStateListener.mock.lastCall;
  const onAppState = (state) =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));

  onNetwork({ isConnected: true });
  onAppState("background");
  onAppState("active");
  await jest.advanceTimersByTimeAsync(30_000);
  expect(sync).toHaveBeenCalledTimes(3);

  sync.mockResolvedValueOnce(false);
  onNetwork({ isConnected: false });
  expect(calls.isOnline$.peek()).toBe(false);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(sync).toHaveBeenCalledTimes(5);
});
