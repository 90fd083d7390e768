import { z } from "zod";
import { email, id, instant, omissible, optionalEmail, optionalText, text } from "../fields";
import { LOCALES } from "../locale";
import { normalizePhone } from "../phone";
import { problem } from "../problems";
import { MANAGER_SCOPES, ROLES } from "../records/viewer";
import { LIMITS } from "./limits";

const name = text(LIMITS.name);
const scope = z.enum(MANAGER_SCOPES);
const code = text(200);
const typedPassword = z.string().normalize("NFC").min(1).max(LIMITS.passwordMax);
export const newPassword = z
  .string()
  .normalize("NFC")
  .min(LIMITS.passwordMin)
  .max(LIMITS.passwordMax);

export const loginPhone = optionalText(60)
  .refine(
    (value) => value === null || normalizePhone(value) !== undefined,
    problem({ en: "Enter a number like 0912 345 678", vi: "Hãy nhập số dạng 0912 345 678" }),
  )
  .transform((value) => value && (normalizePhone(value) ?? value));
export const loginEmail = optionalEmail.transform((value) => value && value.toLowerCase());

function isTimeZone(timeZone: string): boolean {
  try {
    return /^[A-Za-z]/.test(new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

export const timeZone = text(60).refine(
  isTimeZone,
  problem({
    en: "Enter a time zone like Asia/Ho_Chi_Minh",
    vi: "Hãy nhập múi giờ dạng Asia/Ho_Chi_Minh",
  }),
);

export const setupBody = z.object({ code, companyName: name, name, email, password: newPassword });
export const signInBody = z.object({ login: text(254), password: typedPassword });
export const passwordBody = z.object({ current: typedPassword, password: newPassword });
export const codeBody = z.object({ code });
export const acceptBody = z.object({ code, password: newPassword });

/** Replacing or removing an email or phone number needs `password`. */
export const profileBody = z
  .object({
    name,
    email: loginEmail,
    phone: loginPhone,
    locale: z.enum(LOCALES),
    password: typedPassword,
  })
  .partial();

export const LOGIN_FIELDS = ["email", "phone"] as const;
type Logins = Record<(typeof LOGIN_FIELDS)[number], string | null>;

export function replacesLogin(before: Logins, after: Logins): boolean {
  return LOGIN_FIELDS.some((field) => before[field] && before[field] !== after[field]);
}

/** `image` is a PNG, JPEG or WebP as a base64 data URI. */
export const avatarBody = z.object({ image: z.string() });

export const companyBody = z.object({ name, parentGroupId: id, timeZone: omissible(timeZone) });
export const companyChanges = z.object({ name, timeZone }).partial();

export const invitationBody = z
  .object({
    companyId: id,
    name,
    email: loginEmail.optional(),
    phone: loginPhone.optional(),
    role: z.enum(ROLES),
    teamId: id.nullable().optional(),
    scope: omissible(scope),
    /** True by default. `position` is for that entry. */
    inDirectory: omissible(z.boolean()),
    position: optionalText(LIMITS.name).optional(),
  })
  .refine(
    (body) => body.email || body.phone,
    problem(
      { en: "Enter an email or a phone number", vi: "Hãy nhập email hoặc số điện thoại" },
      "email",
    ),
  );

export const memberChanges = z
  .object({ role: z.enum(ROLES), teamId: id.nullable(), scope })
  .partial();

export const tokenReply = z.object({ token: z.string() });
export const linkReply = z.object({ code: z.string(), url: z.string(), expiresAt: instant });
export const invitationLink = linkReply.extend({ userId: id });

const user = z.object({
  id,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  /** A path on the server, which needs no token. */
  avatarUrl: z.string().nullable(),
  locale: z.enum(LOCALES),
});

export const company = z.object({
  id,
  name: z.string(),
  parentGroupId: id.nullable(),
  timeZone: z.string(),
});

const membership = z.object({
  companyId: id,
  role: z.enum(ROLES),
  teamId: id.nullable(),
  scope: scope.default("company"),
});

/** Only a department head has the last two: `team`, and the user ids of that team. */
const ownMembership = membership.extend({
  scope: scope.optional(),
  managedIds: z.array(id).optional(),
});

export const member = membership.extend({
  id,
  userId: id,
  name: z.string(),
  avatarUrl: z.string().nullable(),
  /** A manager or admin of the parent company, who is no member of this one. Pulls alone give them. */
  inherited: z.boolean(),
  /** False until an invitation is accepted. Work can be assigned meanwhile. */
  joined: z.boolean().default(true),
  /** The end of a phone number or the start of an email, to tell namesakes apart. */
  loginHint: z.string().nullable().default(null),
});

export const memberLogin = user.pick({ id: true, email: true, phone: true });

export const me = z.object({
  user,
  /** Direct ones only; `viewerOf` adds what the parent company gives. */
  memberships: z.array(ownMembership),
  /** The whole group, parent first. */
  companies: z.array(company),
  /** Names for old tasks and comments. */
  formerMembers: z.array(z.object({ companyId: id, userId: id, name: z.string() })),
  /** The latest restore from a backup, and when that backup was made. */
  restore: z.object({ id: z.string(), backupAt: instant }).optional(),
  /** The user's place in a shared family calendar, and that calendar's version. */
  household: z.object({ seatId: id, version: z.string() }).optional(),
  /** An admin has turned family sharing off. */
  householdsOff: z.literal(true).optional(),
  now: instant,
  demo: z.literal(true).optional(),
});

export const invitation = membership.extend({
  id,
  userId: id,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  expiresAt: instant,
});

export const codeInfo = z.object({
  kind: z.enum(["invitation", "reset"]),
  name: z.string(),
  login: z.string(),
  companyName: z.string().nullable(),
  /** The login has an account, so accepting takes its password, not a new one. */
  needsCurrentPassword: z.boolean(),
});

export const health = z.object({
  status: z.literal("ok"),
  needsSetup: z.boolean(),
  now: instant,
  demo: z.literal(true).optional(),
});

export type User = z.output<typeof user>;
export type Company = z.output<typeof company>;
export type Membership = z.output<typeof ownMembership>;
export type Member = z.output<typeof member>;
export type Me = z.output<typeof me>;
export type Invitation = z.output<typeof invitation>;
export type CodeInfo = z.output<typeof codeInfo>;
export type Health = z.output<typeof health>;
export type TokenReply = z.output<typeof tokenReply>;
export type InvitationLink = z.output<typeof invitationLink>;
export type MemberLogin = z.output<typeof memberLogin>;
export type LinkReply = z.output<typeof linkReply>;
