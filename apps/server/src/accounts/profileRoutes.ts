import {
  avatarBody,
  LOGIN_FIELDS,
  me,
  type Me,
  profileBody,
  replacesLogin,
} from "@nhip/shared/api/accounts";
import { workCompanies } from "@nhip/shared/records/viewer";
import { findOnce, runOnce } from "../db/statement";
import type { UserRow } from "../db/tables";
import type { Transaction } from "../db/writer";
import { householdInBrief, leaveHousehold } from "../household/seats";
import { invalid, Refusal } from "../http/refusal";
import { type Call, route } from "../http/route";
import { cleanAvatar, replaceAvatar } from "./avatars";
import { type Account, loadAccount } from "./caller";
import { visibleCompanies } from "./companyRoutes";
import { requirePassword } from "./guesses";
import { publishMember } from "./memberships";
import { endMembership } from "./removal";
import { setPassword } from "./sessions";
import { avatarUrl, findByLogin, saveUser } from "./users";

async function describe({ db, now, services, caller }: Call, account: Account): Promise<Me> {
  const { id, name, email, phone, locale } = account.user;
  const mine = new Set(workCompanies(account).map((company) => company.id));
  const leavers = await runOnce(db, (db) =>
    db
      .selectFrom("memberships")
      .innerJoin("users", "users.id", "userId")
      .select(["companyId", "userId", "name"])
      .where("hasLeft", "=", 1)
      .where("name", "!=", "")
      // A withdrawn invitation must not tell whose account a login is.
      .where((eb) => eb("hasJoined", "=", 1).or("passwordHash", "is", null)),
  );
  const { epoch, restoredFrom } = (await findOnce(db, (db) =>
    db.selectFrom("meta").select(["epoch", "restoredFrom"]),
  ))!;
  return {
    user: { id, name, email, phone, locale, avatarUrl: avatarUrl(account.user) },
    memberships: account.memberships,
    companies: visibleCompanies(account),
    formerMembers: leavers.filter(({ companyId }) => mine.has(companyId)),
    restore:
      restoredFrom === null
        ? undefined
        : { id: Bun.hash(epoch).toString(36), backupAt: new Date(restoredFrom).toISOString() },
    ...(await householdInBrief(db, caller)),
    now: new Date(now).toISOString(),
    demo: services.options.demo || undefined,
  };
}

/** Saves what `change` returns, and tells phones. */
function changeProfile(
  call: Call,
  change: (tx: Transaction, account: Account) => Promise<Partial<UserRow>>,
): Promise<Account> {
  return call.write(async (tx, caller) => {
    const { id } = caller.user;
    await saveUser(tx, id, { id, ...(await change(tx, caller)) });
    await publishMember(tx, id);
    return loadAccount(tx, id);
  });
}

async function requireOwnLogins(tx: Transaction, user: UserRow): Promise<void> {
  if (!user.email && !user.phone) {
    throw invalid("email", {
      en: "Keep an email or a phone number to sign in with",
      vi: "Cần giữ lại email hoặc số điện thoại để đăng nhập",
    });
  }
  for (const field of LOGIN_FIELDS) {
    const holder = await findByLogin(tx, user[field]);
    if (!holder || holder.id === user.id) continue;
    const words = { en: "Another account already uses this", vi: "Đã có tài khoản khác sử dụng" };
    throw new Refusal("conflict", words, field);
  }
}

async function setAvatar(call: Call, jpeg: string | null): Promise<Me> {
  return describe(call, await changeProfile(call, (tx, { user }) => replaceAvatar(tx, user, jpeg)));
}

export const profileRoutes = [
  route({
    method: "GET",
    path: "/me",
    summary: "The profile, memberships and companies of the signed-in user",
    reply: me,
    handle: (call) => describe(call, call.caller),
  }),

  route({
    method: "PATCH",
    path: "/me",
    summary: "Change the profile. Replacing an email or phone number needs the password",
    body: profileBody,
    reply: me,
    async handle(call) {
      const { password, ...changes } = call.body;
      const { user } = call.caller;
      if (!password && replacesLogin(user, { ...user, ...changes })) {
        throw invalid("password", {
          en: "Enter your password to change how you sign in",
          vi: "Hãy nhập mật khẩu để đổi thông tin đăng nhập",
        });
      }
      if (password) await requirePassword(call, user, password, "password");
      const account = await changeProfile(call, async (tx, current) => {
        await requireOwnLogins(tx, { ...current.user, ...changes });
        return changes;
      });
      return describe(call, account);
    },
  }),

  route({
    method: "DELETE",
    path: "/me",
    summary: "Delete the account. Its company records stay, without its name",
    async handle(call) {
      const { now, locale, services } = call;
      await changeProfile(call, async (tx, caller) => {
        const { user } = caller;
        const memberships = await runOnce(tx, (db) =>
          db.selectFrom("memberships").selectAll().where("userId", "=", user.id),
        );
        for (const membership of memberships.filter(({ role, invitedRole }) => role ?? invitedRole))
          await endMembership({ tx, caller, now, locale, effects: services.effects }, membership);
        await leaveHousehold(tx, user.id);
        await setPassword(tx, user.id, null);
        return { name: "", email: null, phone: null, ...(await replaceAvatar(tx, user, null)) };
      });
    },
  }),

  route({
    method: "PUT",
    path: "/me/avatar",
    summary: "Set the avatar from a PNG, JPEG or WebP data URI",
    body: avatarBody,
    reply: me,
    handle: async (call) => setAvatar(call, await cleanAvatar(call.body.image)),
  }),

  route({
    method: "DELETE",
    path: "/me/avatar",
    summary: "Remove the avatar",
    reply: me,
    handle: (call) => setAvatar(call, null),
  }),
];
