import { pendingSetupCode } from "./accounts/setupRoutes";
import { forgetExpired } from "./housekeeping";
import { markPastTasks } from "./records/past";
import { preloadFacts } from "./reports/facts";
import type { Server } from "./server";
import { localUrl, type Settings } from "./settings";

const HOUR_MS = 3_600_000;

/** Opens the socket, says where, and serves until the process is told to stop. */
export async function listen(server: Server, { host, port, publicUrl }: Settings): Promise<void> {
  const { db, facts, log, now, options } = server.services;
  const setupCode = await pendingSetupCode(db, options);
  const bindings = { peerAddress: (request: Request) => socket.requestIP(request)?.address };
  const socket: Bun.Server<undefined> = Bun.serve({
    hostname: host,
    port,
    development: false,
    reusePort: false,
    // A language model can take minutes to answer.
    idleTimeout: 255,
    fetch: (request) => server.fetch(request, bindings),
  });

  const url = localUrl(host, socket.port!);
  console.log(`Nhịp is running at ${url}`);
  if (setupCode) {
    const link = `${publicUrl ?? url}/setup?code=${encodeURIComponent(setupCode)}`;
    console.log(`Set up your company with this one-time link: ${link}`);
  }

  const warn = (error: Error): void => log.warn(error.message);
  const tidy = (): Promise<unknown> =>
    Promise.all([forgetExpired(db, now()), markPastTasks(db, now())]).catch(warn);
  preloadFacts(db, facts).catch(warn);
  // Soon after starting too, for a server that never runs six hours on end.
  setTimeout(tidy, HOUR_MS / 6).unref();
  setInterval(tidy, 6 * HOUR_MS).unref();

  const stop = async (): Promise<void> => {
    await Promise.race([socket.stop(), Bun.sleep(3000)]);
    await server.close();
    process.exit(0);
  };
  process.once("SIGINT", stop).once("SIGTERM", stop);
}
