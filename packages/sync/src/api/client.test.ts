import axios from "axios";
import { afterEach, expect, test, vi } from "vitest";
import { CallMonitor } from "./callMonitor";
import { ApiClient } from "./client";
import { UnreachableError } from "./errors";

afterEach(() => vi.useRealTimers());

function clientAnswering(answer, options = {}) {
  const sent = [];
  const adapter = async (config) => {
    sent.push({ url: axios.getUri(config), headers: config.headers.toJSON() });
    return { headers: {}, config, ...(await answer()) };
  };
  const base = { address: "https://nhip.test", token: "secret", locale: () => "vi", adapter };
  return { sent, api: new ApiClient({ ...base, ...options }) };
}

function refusing(status, code) {
  return () => ({
    status,
    data: JSON.stringify({ error: { code, message: "Why", field: "title" } }),
  });
}

test("sends the token and the language, and repeats an array's key", async () => {
  const { api, sent } = clientAnswering(() => ({ status: 200, data: '{"a":1}' }));
  expect(await api.get("/r", { params: { companyId: ["x", "y"], to: null } })).toEqual({ a: 1 });
  expect(sent[0].url).toBe("https://nhip.test/api/r?companyId=x&companyId=y");
  expect(sent[0].headers).toMatchObject({
    Authorization: "Bearer secret",
    "Accept-Language": "vi",
  });
});

test("the token cannot be sent to another server", async () => {
  const { api, sent } = clientAnswering(() => ({ status: 204 }));
  await api.get("https://other.test/steal");
  await api.get("//other.test/steal");
  expect(sent.map(({ url }) => new URL(url).origin)).toEqual(Array(2).fill("https://nhip.test"));
});

test.each([
  [400, "invalid", true],
  [403, "forbidden", true],
  [409, "conflict", true],
  [401, "unauthorized", false],
  [429, "rate_limited", false],
  [503, "unavailable", false],
])("%d %s is a refusal: %s", async (status, code, isRefusal) => {
  const error = await clientAnswering(refusing(status, code))
    .api.get("/r")
    .catch((error) => error);
  expect(error).toMatchObject({ status, code, message: "Why", field: "title", isRefusal });
});

test.each([200, 401, 403, 404, 502])("someone else's %d page is no answer", async (status) => {
  const onUnauthorized = vi.fn();
  const { api } = clientAnswering(() => ({ status, data: "<html>" }), { onUnauthorized });
  await expect(api.delete("/r")).rejects.toBeInstanceOf(UnreachableError);
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test("a 500 is the server's fault, not a lost connection, and refuses nothing", async () => {
  const { api } = clientAnswering(() => ({ status: 500, data: "<html>" }));
  await expect(api.get("/r")).rejects.toMatchObject({
    isRefusal: false,
    message: expect.stringContaining("Máy chủ gặp lỗi"),
  });
});

test("a slow call spins after a second, and warns once at 15 seconds", async () => {
  vi.useFakeTimers();
  const warn = vi.fn();
  const monitor = new CallMonitor(warn);
  const late = () => new Promise((_, reject) => setTimeout(reject, 30_000, new Error("timeout")));
  const { api } = clientAnswering(late, { watch: monitor.watch });
  void api.get("/r").catch(() => api.get("/r").catch(() => {}));

  await vi.advanceTimersByTimeAsync(999);
  expect(monitor.isSlow$.get()).toBe(false);
  await vi.advanceTimersByTimeAsync(14_000);
  expect([monitor.isSlow$.get(), warn.mock.calls.length]).toEqual([true, 0]);
  await vi.advanceTimersByTimeAsync(1);
  expect(warn).toHaveBeenCalledOnce();
  await vi.runAllTimersAsync();
  expect(warn).toHaveBeenCalledOnce();
  expect([monitor.isSlow$.get(), monitor.isOnline$.get()]).toEqual([false, false]);
});
