import { LIMITS } from "@nhip/shared/api/limits";
import { type ListedSignIn, listedSignIn } from "@nhip/shared/api/signIns";
import { DAY_MS } from "@nhip/shared/days";
import { pageOf } from "../http/params";
import { notFound } from "../http/refusal";
import { route } from "../http/route";
import { administered } from "./memberRoutes";
import { digest } from "./secrets";
import { endSessions, sessionsOf } from "./sessions";

export const signInRoutes = [
  route({
    method: "GET",
    path: "/sign-ins",
    summary: "List the caller's sign-ins, this one first",
    reply: pageOf(listedSignIn),
    async handle({ db, caller, now }) {
      const items = (await sessionsOf(db, caller.user.id))
        .filter(({ usedAt }) => now - usedAt <= LIMITS.idleTokenDays * DAY_MS)
        .map(({ tokenHash, usedAt, device }): ListedSignIn => {
          const current = tokenHash === caller.tokenHash;
          const lastUsedAt = new Date(current ? now : usedAt).toISOString();
          return { id: digest(tokenHash), current, lastUsedAt, device };
        });
      return {
        items: items.sort((a, b) => Number(b.current) - Number(a.current)),
        nextCursor: null,
      };
    },
  }),

  route({
    method: "DELETE",
    path: "/sign-ins/:id",
    summary: "End one of the caller's sign-ins",
    handle: ({ write, params }) =>
      write(async (tx, { user }) => {
        const ended = await endSessions(
          tx,
          user.id,
          (tokenHash) => digest(tokenHash) === params.id,
        );
        if (ended === 0) throw notFound();
      }),
  }),

  route({
    method: "DELETE",
    path: "/members/:id/sign-ins",
    summary: "Sign a member out everywhere",
    handle: ({ write, params }) =>
      write(async (tx, caller) => {
        const { userId } = await administered(tx, caller, params.id!);
        await endSessions(tx, userId, () => true);
      }),
  }),
];
