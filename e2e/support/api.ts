import { SETUP_CODE } from "./server";

export const PASSWORD = "nhip-demo";

export async function call(url, method, path, body, token) {
  const response = await fetch(`${url}/api${path}`, {
    method,
    headers: {
      "Content-Type": "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${method} ${path}: ${response.status} ${await response.text()}`);
  return response.status === 204 ? undefined : response.json();
}

/** A signed-in API client, for arranging and checking what the screens show. */
async function account(url, login, token) {
  const send = (method) => (path, body) => call(url, method, path, body, token);
  const me = await send("GET")("/me");
  return {
    login,
    userId: me.user.id,
    companyId: me.memberships[0].companyId,
    get: send("GET"),
    post: send("POST"),
    put: send("PUT"),
    patch: send("PATCH"),
    delete: send("DELETE"),
    async invite(name, email, role, companyId = me.memberships[0].companyId) {
      const { code } = await send("POST")("/invitations", {
        companyId,
        name,
        email,
        role,
        inDirectory: false,
      });
      const accepted = await call(url, "POST", "/auth/accept", { code, password: PASSWORD });
      return account(url, email, accepted.token);
    },
  };
}

export async function setUpCompany(url) {
  const email = "minh@example.com";
  const { token } = await call(url, "POST", "/setup", {
    code: SETUP_CODE,
    companyName: "An Phát",
    name: "Lê Quang Minh",
    email,
    password: PASSWORD,
  });
  return account(url, email, token);
}

export async function signInByApi(url, login) {
  const { token } = await call(url, "POST", "/auth/sign-in", { login, password: PASSWORD });
  return account(url, login, token);
}
