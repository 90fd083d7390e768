import { passwordBody, signInBody, tokenReply } from "@nhip/shared/api/accounts";
import { z } from "zod";
import { Refusal } from "../http/refusal";
import { publicRoute, route } from "../http/route";
import { loadAccount } from "./caller";
import { limitGuess, requirePassword, tryPassword } from "./guesses";
import { hashPassword } from "./secrets";
import { endSessions, setPassword, startSession } from "./sessions";
import { findByLogin, normalizeLogin } from "./users";

const emptyReply = z.object({});

function wrongCredentials(): Refusal {
  return new Refusal("wrong_credentials", {
    en: "The email, phone number or password is not right",
    vi: "Email, số điện thoại hoặc mật khẩu không đúng",
  });
}

export const authRoutes = [
  publicRoute({
    method: "POST",
    path: "/auth/sign-in",
    summary: "Sign in with an email or phone number",
    body: signInBody,
    reply: tokenReply,
    handle: (call) =>
      limitGuess(call, async () => {
        const login = normalizeLogin(call.body.login);
        const user = await findByLogin(call.db, login);
        const isRight = await tryPassword(call, login, user, call.body.password);
        if (!user || !isRight) throw wrongCredentials();
        return call.db.write(async (tx) => {
          // A reset may have landed while the old password was being checked.
          const current = await loadAccount(tx, user.id);
          if (current.user.passwordHash !== user.passwordHash) throw wrongCredentials();
          return startSession(tx, user.id, call);
        });
      }),
  }),

  route({
    method: "POST",
    path: "/auth/sign-out",
    summary: "End this sign-in",
    reply: emptyReply,
    handle: ({ write }) =>
      write(async (tx, { user, tokenHash }) => {
        await endSessions(tx, user.id, (each) => each === tokenHash);
        return {};
      }),
  }),

  route({
    method: "POST",
    path: "/auth/password",
    summary: "Change the password, which ends the other sign-ins",
    body: passwordBody,
    reply: emptyReply,
    async handle(call) {
      const { current, password } = call.body;
      await requirePassword(call, call.caller.user, current, "current");
      const passwordHash = await hashPassword(password, call.services.options.fastPasswords);
      await call.write((tx, { user, tokenHash }) =>
        setPassword(tx, user.id, passwordHash, tokenHash),
      );
      return {};
    },
  }),
];
