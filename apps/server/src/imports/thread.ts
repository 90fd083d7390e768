/*
 * Each sheet is read on a thread of its own, so that it holds up no other request, can be stopped,
 * and gives its memory back. Sheets take turns.
 */
import { SHEET_LIMITS } from "@nhip/shared/api/imports";
import { Refusal } from "../http/refusal";
import type { Preview, SheetJob } from "./preview";
import type { SheetOutcome } from "./sheetWorker";
import { refusalOf } from "./wording";

let turn: Promise<unknown> = Promise.resolve();

async function run(job: SheetJob): Promise<Preview> {
  // The build puts the thread's bundle beside the server's.
  const file = import.meta.url.endsWith(".ts") ? "./sheetWorker.ts" : "./sheetWorker.js";
  const thread = new Worker(new URL(file, import.meta.url).href);
  const { promise, resolve, reject } = Promise.withResolvers<SheetOutcome>();
  const timer = setTimeout(() => reject(refusalOf("largeWork")), SHEET_LIMITS.seconds * 1000);
  thread.addEventListener("message", (event) => resolve((event as MessageEvent).data));
  thread.addEventListener("error", () => reject(new Error("The sheet's thread stopped")));
  thread.postMessage(job);
  const outcome = await promise.finally(() => {
    clearTimeout(timer);
    thread.terminate();
  });
  if ("preview" in outcome) return outcome.preview;
  throw new Refusal(outcome.refusal.code, outcome.refusal.words, "file");
}

export function previewOnThread(job: SheetJob): Promise<Preview> {
  const running = turn.then(() => run(job));
  turn = running.catch(() => {});
  return running;
}
