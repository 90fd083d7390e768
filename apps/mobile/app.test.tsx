import "@testing-library/react-native/dont-cleanup-after-each";
import { notifier } from "@nhip/app/services/reminders/notifier";
import { people } from "@nhip/app/state/people/records";
import { changePreferences } from "@nhip/app/state/preferences";
import { signOut, syncNow } from "@nhip/app/state/session";
import { common } from "@nhip/app/strings/common";
import { appLink } from "@nhip/sync/api/address";
import { appLinkTo } from "@nhip/sync/household/link";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";
import Toast from "react-native-toast-message";
import { startServer } from "../../e2e/support/server";
import { system } from "./testing/notifications";
import { launchApp, openLink, routes, textOf, topScreen, until } from "./testing/phone";
import { recognizer, stop } from "./testing/recognizer";
import { visitsOf } from "./testing/visits";

// One launch, against the demo server. The tests follow it in order.
// The first to open a screen also waits for Babel.
jest.setTimeout(300_000);

const ROUTES = routes
  .keys()
  .filter((file) => !/_layout|\+not-found|sign-in\b/.test(file))
  .map((file) => file.replace(/^\.|\/\(main\)|(\/index)?\.tsx$/g, "") || "/");

const shown = () => textOf(topScreen());
const viewsWhere = (matches) =>
  topScreen().findAll(({ type, props }) => type === "View" && matches(props));
const otherTabs = () => viewsWhere((props) => props.accessibilityState?.selected === false);
const press = (name) => fireEvent.press(within(topScreen()).getByRole("button", { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

let server;
beforeAll(async () => (server = await startServer(["demo"])));
afterAll(() => server.stop());

const complaints = jest.spyOn(console, "error").mockImplementation(() => {});
const toasts = jest.spyOn(Toast, "show");
afterEach(() => {
  // The app's clock and sync run on between the tests' steps.
  const calls = complaints.mock.calls.splice(0);
  expect(calls.filter(([message]) => !/not wrapped in act/.test(message))).toEqual([]);
  expect(toasts.mock.calls.splice(0).filter(([{ type }]) => type === "error")).toEqual([]);
});

function isFilled(text = "") {
  expect(viewsWhere((props) => props["aria-label"] === common("loading"))).toHaveLength(0);
  expect(shown()).toContain(text);
}

async function expectContent(text) {
  await until(() => isFilled(text));
  const drawn = shown();
  for (const fault of ["crashed", "gone", "loadFailed", "pageMissing"])
    expect(drawn).not.toContain(common(fault));
}

test("a signed-out launch shows Sign-in, and drops the last user's reminders", async () => {
  await notifier.schedule([{ id: "old", at: Date.now() + 9e6, title: "", body: "", href: "/" }]);
  launchApp();
  await until(() => screen.getByLabelText("Server address"));
  expect([...system.scheduled.keys()]).toEqual([]);
});

test("an invitation link reaches its server", async () => {
  openLink(appLink({ server: server.url, code: "a-code-that-nobody-was-given" }));
  await expectContent("has expired");
  press("Continue");
  await expectContent("Server address");
});

test("a family's link brings its key through the router", async () => {
  openLink(appLinkTo({ server: server.url, key: `${"+/A".repeat(14)}w=` }));
  await expectContent("Link this device");
  press("Cancel");
  await expectContent("Server address");
});

test("signing in leads to Home, and schedules reminders that open their screen", async () => {
  type("Server address", server.url);
  type("Email or phone", "giamdoc@demo.test");
  type("Password", "nhip-demo");
  press("Sign in");
  await until(async () => expect(await people.load()).not.toEqual([]));
  expect(await act(syncNow)).toBe(true);
  await expectContent("Family");

  const exam = await until(() => {
    const [, request] = [...system.scheduled].find(([id]) => id.startsWith("exam:"));
    return request;
  });
  act(() => system.tap(exam));
  await expectContent(exam.content.body.split(/,| · /)[0]);
  expect(router.canGoBack()).toBe(true);
  act(() => router.back());
});

test("the search for a skeleton and for tabs finds them", async () => {
  act(() => router.push("/report"));
  expect(() => isFilled()).toThrow();
  act(() => router.replace("/work"));
  await expectContent();
  expect(otherTabs()).toHaveLength(3);
  act(() => router.back());
});

test.each(ROUTES)("%s draws its content, and each of its tabs", async (pathname) => {
  for (const { params, shows } of await visitsOf(pathname)) {
    act(() => router.push({ pathname, params }));
    try {
      await expectContent(shows);
      for (const tab of otherTabs()) {
        fireEvent.press(tab);
        await expectContent();
      }
    } finally {
      act(() => router.back());
    }
  }
});

test("an English phone switches a form's dictation to Vietnamese, and starts it over", async () => {
  await changePreferences({ dictationNoticeSeen: true });
  act(() => router.push("/places/form"));
  await expectContent();
  const hear = (transcript) => act(() => recognizer.emit("result", { results: [{ transcript }] }));
  const listensIn = (lang) =>
    until(() => expect(recognizer.start.mock.lastCall[0].lang).toBe(lang));
  fireEvent.press(within(topScreen()).getAllByRole("button", { name: "Dictate" })[0]);
  await listensIn("en-US");
  hear("for thin");
  press(/Switch language/);
  await until(() => expect(stop).toHaveBeenCalled());
  act(() => recognizer.emit("end"));
  await listensIn("vi-VN");
  hear("Phở Thìn");
  act(() => recognizer.emit("end"));
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Phở Thìn");
  type("Name", "");
  act(() => router.back());
});

test("an unknown address says so", async () => {
  openLink("nhip://nowhere");
  await until(() => isFilled(common("pageMissing")));
  act(() => router.back());
});

test("closing the app keeps its reminders", async () => {
  screen.unmount();
  await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
  expect(system.scheduled.size).toBeGreaterThan(0);
  launchApp();
  await until(() => isFilled("Family"));
});

test("signing out returns to Sign-in, and leaves no reminder", async () => {
  await act(signOut);
  await expectContent("Server address");
  await until(() => expect(system.scheduled.size).toBe(0));
});
