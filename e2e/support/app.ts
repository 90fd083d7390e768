import { expect } from "@playwright/test";
import { PASSWORD } from "./api";

export const DEMO = {
  director: "giamdoc@demo.test",
  manager: "truongphong@demo.test",
  staff: "nhanvien@demo.test",
  sales: "kinhdoanh@demo.test",
};

/** Signs in through the screen, in either language, and waits for Home. */
export async function signIn(page, login, password = PASSWORD) {
  await page.goto("/sign-in");
  await page.getByRole("textbox", { name: /^Email/ }).fill(login);
  await page.getByLabel(/^(Password|Mật khẩu)$/).fill(password);
  await button(page, /^(Sign in|Đăng nhập)$/).click();
  await expect(button(page, /^(Settings|Cài đặt)$/).first()).toBeVisible();
}

export function button(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

/** Screens behind the open one stay in the page, hidden, so match only what shows. */
export function text(scope, content) {
  return scope.getByText(content, { exact: true }).filter({ visible: true });
}

export function field(scope, label) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** A form's error, by its name for screen readers: `Label: message`. */
export function fieldError(scope, name) {
  return scope.getByRole("alert", { name, exact: true });
}

export async function answer(page, name) {
  await button(page.getByRole("alertdialog"), name).click();
}

/** Drags a row to the left, to uncover its actions. */
export async function swipe(page, row) {
  const { x, y, height } = await row.boundingBox();
  await page.mouse.move(x + 240, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

/** `{ theme, language, textSize }` for every later page load. */
export async function usePreferences(page, preferences) {
  await page.addInitScript(
    (value) => localStorage.setItem("nhip.preferences.v1", value),
    JSON.stringify(preferences),
  );
}

/** Makes the app sync without waiting for its timer. */
export async function reconnect(page) {
  await page.context().setOffline(true);
  await page.context().setOffline(false);
}

/** Waits until the app could launch without a connection. */
export async function waitForOfflineCopy(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

/** Stands in for the browser's recogniser. Each attempt hears the next of `turns`: text, or `{ error }`. */
export async function fakeSpeech(page, turns) {
  await page.addInitScript((queue) => {
    class Recognition extends EventTarget {
      emit(type, detail) {
        this.dispatchEvent(Object.assign(new Event(type), detail));
      }
      hear(transcript, isFinal) {
        const result = Object.assign([{ transcript, confidence: 0.9 }], { isFinal });
        this.emit("result", { resultIndex: 0, results: [result] });
      }
      start() {
        const turn = queue.shift() ?? { error: "no-speech" };
        window.lastRecognitionLanguage = this.lang;
        setTimeout(
          () => (turn.error ? this.emit("error", turn) : this.hear(turn.split(" ")[0], false)),
          30,
        );
        setTimeout(() => {
          if (!turn.error) this.hear(turn, true);
          this.emit("end");
        }, 150);
      }
      stop() {}
      abort() {}
    }
    window.SpeechRecognition = window.webkitSpeechRecognition = Recognition;
  }, turns);
}
