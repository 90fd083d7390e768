/*
 * Questions are parsed and answered on a thread of their own, so that none holds up another
 * request. Large ones take turns, and an idle thread is ended, which gives its memory back.
 */
import type { ChatReply } from "@nhip/shared/assistants/chat";
import { createQueue } from "@nhip/shared/queue";
import { Refusal } from "../http/refusal";
import type { FromThread, Job, ToThread } from "./aiWorker";

const LARGE_BYTES = 256 * 1024;
const IDLE_MS = 300_000;
/** A thread that has read this much is ended as soon as it is free. */
const WORN_BYTES = 4 * 1024 * 1024;

let worker: Bun.Worker | undefined;
let closed: Promise<unknown> = Promise.resolve();
let bytesRead = 0;
let lastId = 0;
let idle: Timer | undefined;
const inLargeTurn = createQueue();
/** The thread that was last ended has given its memory back. */
let ended: Promise<unknown> = Promise.resolve();
const waiting = new Map<number, (outcome: FromThread) => void>();

function end(): void {
  worker?.terminate();
  ended = closed;
  [worker, bytesRead] = [undefined, 0];
  for (const [id, settle] of waiting) settle({ id, crash: "The assistants' thread stopped" });
}

function started(): Bun.Worker {
  // The build puts the thread's bundle beside the server's.
  const file = import.meta.url.endsWith(".ts") ? "./aiWorker.ts" : "./aiWorker.js";
  const thread = new Worker(new URL(file, import.meta.url).href, { smol: true }) as Bun.Worker;
  thread.onmessage = (event) => {
    const outcome = (event as unknown as { data: FromThread }).data;
    waiting.get(outcome.id)?.(outcome);
  };
  thread.addEventListener("error", end);
  closed = new Promise((resolve) => thread.addEventListener("close", resolve));
  thread.unref();
  return thread;
}

async function run(job: Job, signal: AbortSignal): Promise<FromThread> {
  clearTimeout(idle);
  const id = ++lastId;
  const thread = (worker ??= started());
  const cancel = (): void => thread.postMessage({ id } satisfies ToThread);
  bytesRead += job.body.byteLength;
  signal.addEventListener("abort", cancel);
  thread.ref();
  const outcome = await new Promise<FromThread>((settle) => {
    waiting.set(id, settle);
    thread.postMessage({ id, job } satisfies ToThread, [job.body]);
  });
  signal.removeEventListener("abort", cancel);
  waiting.delete(id);
  if (waiting.size > 0) return outcome;
  thread.unref();
  if (bytesRead > WORN_BYTES) end();
  else idle = setTimeout(end, IDLE_MS).unref();
  return outcome;
}

export async function answerOnThread(
  job: Job,
  signal: AbortSignal,
  onModelFailure: (cause: string) => void,
): Promise<ChatReply> {
  const isLarge = job.body.byteLength > LARGE_BYTES;
  const outcome = await (isLarge
    ? inLargeTurn(() => ended.then(() => run(job, signal)))
    : run(job, signal));
  if ("crash" in outcome) throw new Error(outcome.crash);
  if ("refusal" in outcome)
    throw new Refusal(outcome.refusal.code, outcome.refusal.words, outcome.refusal.field);
  if (outcome.modelFailure) onModelFailure(outcome.modelFailure);
  return outcome.reply;
}
