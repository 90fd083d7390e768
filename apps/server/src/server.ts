import { Hono } from "hono";
import { acceptRoutes } from "./accounts/acceptRoutes";
import { authRoutes } from "./accounts/authRoutes";
import { avatarRoute } from "./accounts/avatars";
import { companyRoutes } from "./accounts/companyRoutes";
import { invitationRoutes } from "./accounts/invitationRoutes";
import { adoptOldInvitations } from "./accounts/invitees";
import { memberRoutes } from "./accounts/memberRoutes";
import { profileRoutes } from "./accounts/profileRoutes";
import { setupRoutes } from "./accounts/setupRoutes";
import { signInRoutes } from "./accounts/signInRoutes";
import { aiRoutes } from "./ai/routes";
import { backupStatusRoute } from "./backup/routes";
import { openDatabase } from "./db/database";
import { IN_MEMORY } from "./db/sqlite";
import { fileRoutes } from "./files/routes";
import { guideRoutes } from "./guides/routes";
import { householdRoutes } from "./household/routes";
import { type App, type Bindings, mountRoutes } from "./http/mount";
import { openApiRoute } from "./http/openapi";
import { Refusal } from "./http/refusal";
import { errorReply } from "./http/replies";
import { importRoutes } from "./imports/routes";
import { noticeRoutes } from "./notices/routes";
import { markOutdated } from "./outdated";
import { resourceRoutes } from "./records/routes";
import { reportRoute } from "./reports/routes";
import { createServices, type ServerOptions, type Services } from "./services";
import { syncRoute } from "./sync/routes";
import { taskRoutes } from "./tasks/routes";
import { deviceRoutes } from "./web/deviceRoutes";
import { serveWebApp } from "./web/webApp";

export interface Server {
  fetch(request: Request, env?: Bindings): Promise<Response>;
  services: Services;
  close(): Promise<void>;
}

/** The whole server, without a socket: `cli.ts` gives it one, and tests call `fetch`. */
export async function createServer(options: ServerOptions = {}): Promise<Server> {
  const db = await openDatabase(options.database ?? IN_MEMORY);
  const services = createServices(db, options);
  await db.write(markOutdated);
  await db.write((tx) => adoptOldInvitations(tx, services.now()));
  const routes = [
    ...setupRoutes,
    ...authRoutes,
    ...signInRoutes,
    ...acceptRoutes,
    ...profileRoutes,
    ...deviceRoutes,
    avatarRoute,
    ...companyRoutes,
    ...invitationRoutes,
    ...memberRoutes,
    ...taskRoutes,
    ...importRoutes,
    ...noticeRoutes,
    ...resourceRoutes,
    syncRoute,
    ...fileRoutes,
    reportRoute,
    ...guideRoutes,
    ...aiRoutes,
    ...householdRoutes,
    backupStatusRoute,
  ];

  const app: App = new Hono();
  mountRoutes(app, [...routes, openApiRoute(routes)], services);
  app.onError((error, c) => errorReply(error, c, services.log));
  // Not a route of its own, so that each API request matches one handler and skips Hono's chain.
  app.notFound((c) => {
    const isPage = ["GET", "HEAD"].includes(c.req.method) && !/^\/api(\/|$)/.test(c.req.path);
    if (isPage && options.webRoot) return serveWebApp(c, options.webRoot);
    const words = { en: "There is no such route", vi: "Không có đường dẫn này" };
    return errorReply(new Refusal("not_found", words), c, services.log);
  });
  app.get("/help/", (c) => c.redirect("/help"));
  app.get("/help/:screenCode?", async (c) => (await import("./web/help")).serveHelp(c, db));

  return { fetch: async (request, env) => app.fetch(request, env), services, close: db.close };
}
