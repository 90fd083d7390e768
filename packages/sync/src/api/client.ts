import type { ErrorBody } from "@nhip/shared/api/errors";
import type { Bilingual, Locale } from "@nhip/shared/locale";
import axios, { type AxiosAdapter, type AxiosInstance, type AxiosResponse } from "axios";
import { ApiError, PlainHttpError, UnreachableError } from "./errors";

const TIMEOUT_MS = 30_000;

const TOO_LARGE: Bilingual = {
  en: "This is too large for the server to accept.",
  vi: "Nội dung quá lớn, máy chủ không nhận.",
};

const FAULT: Bilingual = {
  en: "Something went wrong on the server. Try again later.",
  vi: "Máy chủ gặp lỗi. Hãy thử lại sau.",
};

/** Told of each call as it starts; what it returns is told whether the server answered. */
export type CallWatcher = () => (wasAnswered: boolean) => void;

export interface ClientOptions {
  /** The server's origin. The token goes there and nowhere else. */
  address: string;
  token?: string;
  /** Sends nothing to an `http://` address. */
  httpsOnly?: boolean;
  locale(): Locale;
  onUnauthorized?(error: ApiError): void;
  watch?: CallWatcher;
  adapter?: AxiosAdapter;
}

export interface CallOptions {
  /** An array repeats its key; `undefined` and `null` are left out. */
  params?: object;
  idempotencyKey?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** A call that is expected to take long, and shows its own progress: no spinner, no toast. */
  quiet?: boolean;
}

export interface RawRequest {
  url: string;
  headers: Record<string, string>;
}

export interface RawReply {
  status: number;
  body: string;
}

/** Calls under `/api`. Each resolves to the reply's body, or rejects with one of `./errors`. */
export class ApiClient {
  /** Once set, nothing more is sent. */
  isClosed = false;
  private readonly http: AxiosInstance;

  constructor(private readonly options: ClientOptions) {
    this.http = axios.create({
      baseURL: `${options.address}/api`,
      allowAbsoluteUrls: false,
      headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
      paramsSerializer: { indexes: null },
      validateStatus: null,
      adapter: options.adapter,
    });
  }

  get<T>(path: string, options?: CallOptions): Promise<T> {
    return this.call("GET", path, undefined, options);
  }

  post<T = void>(path: string, body: object = {}, options?: CallOptions): Promise<T> {
    return this.call("POST", path, body, options);
  }

  put<T = void>(path: string, body: object, options?: CallOptions): Promise<T> {
    return this.call("PUT", path, body, options);
  }

  patch<T = void>(path: string, body: object, options?: CallOptions): Promise<T> {
    return this.call("PATCH", path, body, options);
  }

  delete<T = void>(path: string, options?: CallOptions): Promise<T> {
    return this.call("DELETE", path, undefined, options);
  }

  /** A call that `send` makes by other means than axios, as a file needs. */
  raw<T>(
    path: string,
    params: object | undefined,
    send: (request: RawRequest) => Promise<RawReply>,
  ): Promise<T> {
    const url = this.http.getUri({ url: path, params });
    return this.exchange(false, undefined, async (locale) => {
      const headers = { Authorization: `Bearer ${this.options.token}`, "Accept-Language": locale };
      const { status, body } = await send({ url, headers });
      return { status, data: jsonIn(body) };
    });
  }

  private call<T>(
    method: string,
    url: string,
    data: object | undefined,
    { params, idempotencyKey, timeoutMs = TIMEOUT_MS, signal, quiet }: CallOptions = {},
  ): Promise<T> {
    return this.exchange(!quiet, signal, (locale) => {
      const headers = { "Accept-Language": locale, "Idempotency-Key": idempotencyKey };
      return this.http.request({ method, url, data, params, headers, signal, timeout: timeoutMs });
    });
  }

  private async exchange<T>(
    isWatched: boolean,
    signal: AbortSignal | undefined,
    send: (locale: Locale) => Promise<Reply>,
  ): Promise<T> {
    const locale = this.options.locale();
    if (this.isClosed) throw new UnreachableError(locale);
    if (this.options.httpsOnly && !this.options.address.startsWith("https:"))
      throw new PlainHttpError(locale);
    const finish = isWatched ? this.options.watch?.() : undefined;
    try {
      const reply = await send(locale).catch((cause: Error) => {
        // Not the axios error itself, which holds the token and the body.
        throw new UnreachableError(locale, cause.message);
      });
      const body = bodyOf<T>(reply, locale);
      finish?.(true);
      return body;
    } catch (error) {
      finish?.(error instanceof ApiError || signal?.aborted === true);
      if (error instanceof ApiError && error.code === "unauthorized")
        this.options.onUnauthorized?.(error);
      throw error;
    }
  }
}

type Reply = Pick<AxiosResponse, "status" | "data">;

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** A page from a proxy or a Wi-Fi portal is no answer: it must not confirm or refuse an edit. */
function bodyOf<T>({ status, data }: Reply, locale: Locale): T {
  if (status === 204) return undefined as T;
  const isJson = typeof data === "object" && data !== null;
  if (isJson && status < 300) return data;
  const error = isJson ? (data as Partial<ErrorBody>).error : undefined;
  if (typeof error?.code === "string") throw new ApiError(status, error);
  if (status === 413) throw new ApiError(status, { code: "too_large", message: TOO_LARGE[locale] });
  // Unlike a gateway's 502 to 504, this comes from a server that was reached.
  if (status === 500) throw new ApiError(status, { code: "unavailable", message: FAULT[locale] });
  throw new UnreachableError(locale, `HTTP ${status}`);
}
