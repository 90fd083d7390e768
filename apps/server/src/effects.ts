import type { EffectsByType } from "./records/effects";
import { taskEffects } from "./tasks/effects";

/** `records` serves every type alike. This is where a type adds what is particular to it. */
export const EFFECTS: EffectsByType = {
  tasks: taskEffects,
};
