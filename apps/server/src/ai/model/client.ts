import { z } from "zod";
import type { ModelSettings } from "./settings";

export interface Prompt {
  messages: { role: "system" | "user" | "assistant"; content: string }[];
  /** A JSON Schema that the reply must follow. */
  format?: object;
}

/** Its message never holds anything that was sent or received, so it may be logged. */
export class ModelError extends Error {}

/** Kept free in the context for the answer. */
const REPLY_TOKENS = 512;
/** A model that thinks first may use more, out of whatever the prompt leaves. */
const THINKING_TOKENS = 2048;
/** Vietnamese and JSON take far more tokens than English prose does. */
const BYTES_PER_TOKEN = 2;

/** As Ollama, and as llama.cpp and vLLM, are told not to think first. */
const THINKING_OFF = { reasoning_effort: "none", chat_template_kwargs: { enable_thinking: false } };

const completion = z.object({
  choices: z.array(
    z.object({
      message: z.object({ content: z.string().nullish() }),
      finish_reason: z.string().nullish(),
    }),
  ),
});

/**
 * Asks with a prompt made to fit a number of bytes. Tokens are only estimated, so if the model's
 * server refuses the size, it is asked once more with half.
 */
export async function complete<P extends Prompt>(
  model: ModelSettings,
  promptWithin: (bytes: number) => P,
  cancelled: AbortSignal,
): Promise<{ text: string; prompt: P; isCut: boolean }> {
  const signal = AbortSignal.any([cancelled, AbortSignal.timeout(model.timeoutMs)]);
  const bytes = (model.contextTokens - REPLY_TOKENS) * BYTES_PER_TOKEN;
  let prompt = promptWithin(bytes);
  let response = await post(model, prompt, THINKING_OFF, signal);
  if (response.status === 400 || response.status === 422) {
    // A server may refuse the size, or settings that it does not know.
    const isTooLong = /context|maximum.*tokens/i.test(await response.text());
    if (isTooLong) prompt = promptWithin(bytes / 2);
    response = await post(model, prompt, isTooLong ? THINKING_OFF : {}, signal);
  }
  if (!response.ok) throw new ModelError(`status ${response.status}`);
  const [choice] = completion.parse(await response.json()).choices;
  const isCut = choice?.finish_reason === "length";
  // Thoughts come before the answer, and their opening tag may have been part of the prompt.
  const text = (choice?.message.content ?? "")
    .replace(/^[\s\S]*<\/think>|<think>[\s\S]*$/g, "")
    .trim();
  if (!text) throw new ModelError(isCut ? "it used all its tokens on thinking" : "empty reply");
  return { text: text.normalize("NFC"), prompt, isCut };
}

function post(
  model: ModelSettings,
  prompt: Prompt,
  settings: object,
  signal: AbortSignal,
): Promise<Response> {
  const promptTokens = Math.ceil(
    Buffer.byteLength(JSON.stringify(prompt.messages)) / BYTES_PER_TOKEN,
  );
  return fetch(`${model.url}/chat/completions`, {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      ...(model.key && { Authorization: `Bearer ${model.key}` }),
    },
    body: JSON.stringify({
      model: model.name ?? "default",
      messages: prompt.messages,
      ...settings,
      max_tokens: Math.max(
        REPLY_TOKENS,
        Math.min(THINKING_TOKENS, model.contextTokens - promptTokens),
      ),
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
