import { z } from "zod";
import { id, instant, optionalText, text } from "../fields";
import { definePersonal } from "../personal/define";

export const DOMAINS = ["work", "family", "personal", "private"] as const;
export const REPLY_STYLES = ["brief", "detailed", "formal", "friendly"] as const;
export const PRESET_AVATARS = [
  "lotus",
  "lantern",
  "kite",
  "bamboo",
  "sun",
  "moon",
  "wave",
  "mountain",
] as const;
/** Who answered. `fallback` is the built-in answer, given because the model failed. */
export const ANSWER_SOURCES = ["builtIn", "model", "fallback"] as const;

export type Domain = (typeof DOMAINS)[number];
export type ReplyStyle = (typeof REPLY_STYLES)[number];
export type PresetAvatar = (typeof PRESET_AVATARS)[number];

export const QUESTION_LENGTH = 4000;
export const ANSWER_LENGTH = 20_000;

/** Consent and a custom photo are not here, since they must stay out of backups. */
export const assistant = z.object({
  id: z.enum(DOMAINS),
  name: optionalText(40),
  avatar: z.enum(PRESET_AVATARS),
  replyStyle: z.enum(REPLY_STYLES),
  askEveryTime: z.boolean(),
});
export type Assistant = z.output<typeof assistant>;

export const assistants = definePersonal({ name: "assistants", schema: assistant });

/** A record that an answer rests on, with the words from it that matched. */
export const reference = z.object({
  type: z.string(),
  id: z.string(),
  evidence: z.array(z.object({ field: z.string(), text: z.string() })),
});
export type Reference = z.output<typeof reference>;

export const chatMessage = z.object({
  id,
  domain: z.enum(DOMAINS),
  role: z.enum(["user", "assistant"]),
  text: text(ANSWER_LENGTH),
  createdAt: instant,
  refs: z.array(reference).default([]),
  source: z.enum(ANSWER_SOURCES).nullable().default(null),
  /** Says which records the phone kept back from the question that this answers. */
  leftOut: optionalText(500).default(null),
});
export type ChatMessage = z.output<typeof chatMessage>;

export const chatMessages = definePersonal({
  name: "chat-messages",
  schema: chatMessage,
});
