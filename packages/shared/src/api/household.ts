import { z } from "zod";
import { id, instant, text } from "../fields";
import { problem } from "../problems";
import { newPassword, profileBody } from "./accounts";
import { LIMITS } from "./limits";

/** A household's calendar as the server has it. Only the household's devices can open it. */
export const sealedCalendar = z.object({
  /** Counts the changes of key. */
  keyNumber: z.int().min(1).max(1e9),
  /** The key, once for each device that stayed when it last changed. */
  wrappedKeys: z.array(z.string().max(400)),
  ciphertext: z.string(),
});

/** A person's place in a household. Someone who leaves and comes back has another. */
const seat = z.object({ id, userId: id, name: z.string() });

export const householdView = z.object({
  id,
  /** Changes with the calendar and with the seats. */
  version: z.string(),
  /** In the order of joining. The first may remove the others. */
  seats: z.array(seat),
  /** Links that have not been used yet. */
  invitations: z.array(z.object({ id, expiresAt: instant })),
  calendar: sealedCalendar.nullable(),
});

export const householdPeople = householdView.pick({ seats: true, invitations: true });
export const calendarBody = z.object({ version: z.string().max(100), calendar: sealedCalendar });
export const householdVersion = householdView.pick({ version: true });
export const householdCodeInfo = z.object({ inviter: z.string() });
export const householdSettings = z.object({ allowed: z.boolean() });

const { email, phone } = profileBody.shape;

export const partnerBody = z
  .object({ code: text(200), name: text(LIMITS.name), email, phone, password: newPassword })
  .refine(
    (body) => body.email || body.phone,
    problem(
      { en: "Enter an email or a phone number", vi: "Hãy nhập email hoặc số điện thoại" },
      "email",
    ),
  );

export type SealedCalendar = z.output<typeof sealedCalendar>;
export type Seat = z.output<typeof seat>;
export type HouseholdView = z.output<typeof householdView>;
export type HouseholdPeople = z.output<typeof householdPeople>;
export type HouseholdVersion = z.output<typeof householdVersion>;
export type HouseholdCodeInfo = z.output<typeof householdCodeInfo>;
