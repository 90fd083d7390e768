import { health, type Health, setupBody, tokenReply } from "@nhip/shared/api/accounts";
import { DEFAULT_TIME_ZONE } from "@nhip/shared/work/when";
import { readMeta } from "../db/database";
import type { Session } from "../db/driver";
import { lookup } from "../db/statement";
import { publicRoute } from "../http/route";
import type { ServerOptions } from "../services";
import { invalidCode } from "./codes";
import { createCompany } from "./companyRoutes";
import { limitGuess } from "./guesses";
import { setMembership } from "./memberships";
import { digest, hashPassword } from "./secrets";
import { startSession } from "./sessions";
import { createUser } from "./users";

const anyCompany = lookup((db) => db.selectFrom("companies").select("id").limit(1));

/** The code of the set-up link, for as long as the server is empty. */
export async function pendingSetupCode(
  session: Session,
  options: ServerOptions,
): Promise<string | undefined> {
  if (await anyCompany(session)) return undefined;
  return options.setupCode ?? (await readMeta(session))!.setupCode;
}

export const setupRoutes = [
  publicRoute({
    method: "GET",
    path: "/health",
    summary: "Whether the server is up, and its database can be read and written",
    reply: health,
    async handle({ db, services, now }): Promise<Health> {
      await db.requireHealthy();
      return {
        status: "ok",
        needsSetup: !(await anyCompany(db)),
        now: new Date(now).toISOString(),
        demo: services.options.demo || undefined,
      };
    },
  }),

  publicRoute({
    method: "POST",
    path: "/setup",
    summary: "Make the first company and its admin, once",
    body: setupBody,
    reply: tokenReply,
    status: 201,
    async handle(call) {
      const { db, body, locale } = call;
      const { options } = call.services;
      const requireCode = async (session: Session): Promise<void> => {
        const code = await pendingSetupCode(session, options);
        if (code === undefined || digest(code) !== digest(body.code)) throw invalidCode();
      };
      await limitGuess(call, () => requireCode(db));
      const passwordHash = await hashPassword(body.password, options.fastPasswords);
      return db.write(async (tx) => {
        await requireCode(tx);
        const { id: companyId } = await createCompany(
          tx,
          body.companyName,
          null,
          DEFAULT_TIME_ZONE,
        );
        const { name, email } = body;
        const userId = await createUser(tx, { name, email, phone: null, locale, passwordHash });
        await setMembership(tx, { userId, companyId }, { role: "admin", teamId: null });
        return startSession(tx, userId, call);
      });
    },
  }),
];
