export type Fetch = (request: Request) => Promise<Response>;

// oxlint-disable-next-line typescript/no-explicit-any -- tests read replies of every shape
export type Json = any;

export interface Reply {
  status: number;
  headers: Headers;
  body: Json;
}

/** Calls the API as one user. `send` gives any reply; the others throw unless it is a success. */
export interface Client {
  token: string | undefined;
  send(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<Reply>;
  get(path: string): Promise<Json>;
  post(path: string, body?: unknown): Promise<Json>;
  patch(path: string, body: unknown): Promise<Json>;
  delete(path: string): Promise<Json>;
  /** The items of every page of a list. */
  all(path: string): Promise<Json[]>;
}

function asBody(body: unknown): BodyInit {
  const isRaw =
    typeof body === "string" || body instanceof Uint8Array || body instanceof ReadableStream;
  return isRaw ? (body as BodyInit) : JSON.stringify(body);
}

export function clientOf(fetch: Fetch, token?: string, origin = "http://nhip.test"): Client {
  const send: Client["send"] = async (method, path, body, headers) => {
    const response = await fetch(
      new Request(`${origin}/api${path}`, {
        method,
        headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
        body: asBody(body),
      }),
    );
    const isJson = response.headers.get("content-type") === "application/json";
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.bytes()),
    };
  };
  const succeed = async (method: string, path: string, body?: unknown): Promise<Json> => {
    const reply = await send(method, path, body);
    if (reply.status < 300) return reply.body;
    throw new Error(`${method} ${path} gave ${reply.status} ${JSON.stringify(reply.body)}`);
  };
  return {
    token,
    send,
    get: (path) => succeed("GET", path),
    post: (path, body) => succeed("POST", path, body),
    patch: (path, body) => succeed("PATCH", path, body),
    delete: (path) => succeed("DELETE", path),
    async all(path) {
      let page = await succeed("GET", path);
      const { items } = page;
      while (page.nextCursor) {
        page = await succeed("GET", `${path}&cursor=${page.nextCursor}`);
        items.push(...page.items);
      }
      return items;
    },
  };
}

/** A refusal in brief, such as `400 invalid title`. */
export async function outcome(pending: Promise<Reply>): Promise<string> {
  const { status, body } = await pending;
  return [status, body.error?.code, body.error?.field].filter(Boolean).join(" ");
}
