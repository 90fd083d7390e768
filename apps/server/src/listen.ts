import { pendingSetupCode } from "./accounts/setupRoutes";
import type { Server } from "./server";
import { localUrl, type Settings } from "./settings";
import { startUpkeep } from "./upkeep";

/** Opens the socket, says where, and serves until the process is told to stop. */
export async function listen(
  server: Server,
  { host, port, publicUrl }: Settings,
  greeting?: string,
): Promise<void> {
  const stopped = stopSignal();
  const { db, options } = server.services;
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

  if (greeting) console.log(greeting);

  const stopUpkeep = startUpkeep(server.services);
  await stopped;
  // A database that does not answer must not keep the process from ending.
  setTimeout(() => process.exit(1), 30_000);
  await Promise.all([stopUpkeep(), Promise.race([socket.stop(), Bun.sleep(3000)])]);
  await server.close();
  process.exit(0);
}

/** The handlers stay, since a signal to the process group comes again through each launcher. */
function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, resolve);
  });
}
