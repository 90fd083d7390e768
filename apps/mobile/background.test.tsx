import "@nhip/app/state/backgroundCheck";
import { session } from "@nhip/app/state/deviceSession";
import { currentMe, syncNow } from "@nhip/app/state/session";
import axios from "axios";
import { AppState } from "react-native";
import { startServer } from "../../e2e/support/server";
import { wakeApp } from "./testing/backgroundTasks";
import { overHttp } from "./testing/http";
import { system } from "./testing/notifications";

const signIn = (who) => ({ login: `${who}@demo.test`, password: "nhip-demo" });
const shown = () =>
  [...system.scheduled.values()]
    .map(({ content }) => `${content.title}: ${content.body}`)
    .filter((line) => line.includes("Đặt thép"));

test("woken with no screen, the app tells new work once and schedules its reminder", async () => {
  const server = await startServer(["demo"]);
  axios.defaults.adapter = overHttp;
  AppState.currentState = "background";
  system.permission = { granted: true };
  try {
    expect(await wakeApp()).toBe("success");
    await session.enter(server.url, "/auth/sign-in", signIn("nhanvien"));
    await syncNow();

    const { token } = await session.client(server.url).post("/auth/sign-in", signIn("giamdoc"));
    const { user, memberships } = currentMe();
    const task = { companyId: memberships[0].companyId, title: "Đặt thép", assigneeId: user.id };
    const due = new Date(Date.now() + 3 * 3_600_000).toISOString();
    await session.client(server.url, token).post("/tasks", { ...task, due });
    const reminder = expect.stringMatching(/^Đặt thép: Due at/);
    expect(await wakeApp()).toBe("success");
    expect(shown()).toEqual([reminder]);
    expect(system.presented).toEqual(["Phạm Minh Quân assigned you a task: Đặt thép"]);
    await wakeApp();
    expect(system.presented).toHaveLength(1);
  } finally {
    await server.stop();
  }
  expect(await wakeApp()).toBe("failed");
}, 300_000);
