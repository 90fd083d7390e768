import { z } from "zod";
import type { ModelSettings } from "./settings";

export interface Prompt {
  messages: { role: "system" | "user" | "assistant"; content: string }[];
  /** A JSON Schema that the reply must follow. */
  format?: object;
}

/** Its message never holds anything that was sent or received, so it may be logged. */
export class ModelError extends Error {}

const REPLY_TOKENS = 512;
/** Vietnamese and JSON take far more tokens than English prose does. */
const BYTES_PER_TOKEN = 2;

const completion = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })),
});

/**
 * Asks with a prompt made to fit a number of bytes. Tokens are only estimated, so if the model's
 * server refuses the size, it is asked once more with half.
 */
export async function complete<P extends Prompt>(
  model: ModelSettings,
  promptWithin: (bytes: number) => P,
  cancelled: AbortSignal,
): Promise<{ text: string; prompt: P }> {
  const signal = AbortSignal.any([cancelled, AbortSignal.timeout(model.timeoutMs)]);
  const bytes = (model.contextTokens - REPLY_TOKENS) * BYTES_PER_TOKEN;
  let prompt = promptWithin(bytes);
  let response = await post(model, prompt, signal);
  if (response.status === 400 && /context/i.test(await response.text())) {
    prompt = promptWithin(bytes / 2);
    response = await post(model, prompt, signal);
  }
  if (!response.ok) throw new ModelError(`status ${response.status}`);
  const content = completion.parse(await response.json()).choices[0]?.message.content ?? "";
  // Reasoning models put their thoughts before the answer.
  const text = content.replace(/^\s*<think>[\s\S]*?(<\/think>|$)/, "").trim();
  if (!text) throw new ModelError("empty reply");
  return { text: text.normalize("NFC"), prompt };
}

function post(model: ModelSettings, prompt: Prompt, signal: AbortSignal): Promise<Response> {
  return fetch(`${model.url}/chat/completions`, {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      ...(model.key && { Authorization: `Bearer ${model.key}` }),
    },
    body: JSON.stringify({
      model: model.name ?? "default",
      messages: prompt.messages,
      max_tokens: REPLY_TOKENS,
      temperature: 0.2,
      response_format: prompt.format && {
        type: "json_schema",
        json_schema: { name: "reply", strict: true, schema: prompt.format },
      },
    }),
    // A redirect would carry the records to a host that nobody consented to.
    redirect: "error",
    signal,
  });
}
