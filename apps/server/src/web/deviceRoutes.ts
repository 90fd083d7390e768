import { browserMarkName } from "@nhip/shared/api/browserMark";
import { phoneApps } from "@nhip/shared/api/phoneApps";
import { serialize } from "hono/utils/cookie";
import { reply } from "../http/replies";
import { publicRoute, route } from "../http/route";

/** The longest that browsers allow. */
const LIFE_SECONDS = 400 * 86_400;

/** Safari erases all that a page stored, but spares a cookie that came from the server. */
const browserMarkRoute = route({
  method: "PUT",
  path: "/me/browser-mark",
  summary: "Set the cookie by which the web app can tell that the browser erased its storage",
  handle({ caller }) {
    const response = reply();
    const options = { path: "/", maxAge: LIFE_SECONDS, sameSite: "Lax" } as const;
    response.headers.set("Set-Cookie", serialize(browserMarkName(caller.user.id), "1", options));
    return response;
  },
});

const phoneAppsRoute = publicRoute({
  method: "GET",
  path: "/phone-apps",
  summary: "Say where to get the phone apps",
  reply: phoneApps,
  handle: ({ services }) => services.options.appUrls ?? {},
});

export const deviceRoutes = [browserMarkRoute, phoneAppsRoute];
