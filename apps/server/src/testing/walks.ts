import { Database } from "bun:sqlite";
import { expect } from "bun:test";
import type { Server } from "../server";
import { afterTest } from "./scratch";

const { prepare } = Database.prototype;
let openRequests = 0;

/** The queries that requests made, and that SQLite would answer by reading a whole large table. */
export const walks: string[] = [];

function isWalk(db: Database, text: string): boolean {
  const aliases = [...text.matchAll(/\b(?:records|readers)"? as "?(\w+)/g)].map(([, name]) => name);
  const walk = new RegExp(`^SCAN (${["records", "readers", ...aliases].join("|")})\\b`);
  using plan = prepare.call(db, `explain query plan ${text}`);
  const steps = plan.all(...Array(plan.paramsCount).fill(null)) as { detail: string }[];
  return steps.some(({ detail }) => walk.test(detail));
}

Database.prototype.prepare = function (this: Database, text: string, ...rest: []) {
  if (openRequests > 0 && isWalk(this, text)) walks.push(text);
  return prepare.call(this, text, ...rest);
} as typeof prepare;

/**
 * A lost index changes no answer, only the time. So every test checks the plan of each query that
 * its requests make, and fails if one walks `records` or `readers`. See `db/plans.ts` for the cure.
 */
export function refusingWalks(server: Server): Server {
  afterTest(() => expect(walks.splice(0), "These queries read a whole table").toEqual([]));
  return {
    ...server,
    fetch(request, env) {
      openRequests++;
      return server.fetch(request, env).finally(() => openRequests--);
    },
  };
}
