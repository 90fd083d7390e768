import { BUILT_IN, MAX_MODEL_SECONDS } from "@nhip/shared/assistants/chat";
import { z } from "zod";
import { wholeSetting } from "../../wholeSetting";

/** An OpenAI-compatible server that the company runs. */
export interface ModelSettings {
  /** Ends in `/v1`. */
  url: string;
  name?: string;
  key?: string;
  contextTokens: number;
  timeoutMs: number;
}

export const modelEnvironment = z.object({
  NHIP_AI_URL: z
    .url({ protocol: /^https?$/, error: "must start with https:// or http://" })
    .optional(),
  NHIP_AI_MODEL: z.string().trim().max(200).optional(),
  NHIP_AI_KEY: z.string().trim().optional(),
  // Ollama's default, past which it drops messages without a word.
  NHIP_AI_CONTEXT: wholeSetting(2048).default(4096),
  NHIP_AI_TIMEOUT: wholeSetting(1, MAX_MODEL_SECONDS).default(20),
});

export function modelSettings(env: z.output<typeof modelEnvironment>): ModelSettings | undefined {
  if (!env.NHIP_AI_URL) return undefined;
  return {
    url: env.NHIP_AI_URL.replace(/\/+$/, ""),
    name: env.NHIP_AI_MODEL,
    key: env.NHIP_AI_KEY,
    contextTokens: env.NHIP_AI_CONTEXT,
    timeoutMs: env.NHIP_AI_TIMEOUT * 1000,
  };
}

/** What the consent sheet names. It changes with the model or its host, and never holds a key. */
export function destinationOf(model: ModelSettings | undefined): string {
  if (!model) return BUILT_IN;
  const { host } = new URL(model.url);
  return model.name ? `${model.name} @ ${host}` : host;
}
