import axios, { isAxiosError } from "axios";
import { convertAxiosError, type ApiError } from "./apiError";
import {
  resolveRoute,
  type AnyRequestInput,
  type RequestArguments,
  type ResponseBody,
  type Route,
} from "./routes";

const REQUEST_TIMEOUT_MS = 10_000;
const MAX_CACHED_RESPONSES = 100;

interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  /** Receives the Date header of each reply, in epoch milliseconds. */
  onServerTime?: (timeMs: number) => void;
  /** Called when the server refuses `token`. */
  onUnauthorized?: (error: ApiError) => void;
}

interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface ApiClient {
  /** Resolves with the body of the reply, or rejects with an ApiError. */
  request<R extends Route>(
    route: R,
    ...rest: RequestArguments<R, RequestOptions>
  ): Promise<ResponseBody<R>>;
  /** `request` without its types, for a request that was checked when it was stored. */
  send(route: string, input?: AnyRequestInput, options?: RequestOptions): Promise<unknown>;
}

export function createApiClient({
  baseUrl,
  token,
  onServerTime,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: (status) => (status >= 200 && status < 300) || status === 304,
    transitional: { clarifyTimeoutError: true },
  });
  http.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const apiError = convertAxiosError(error);
    if (apiError.status === 401) onUnauthorized?.(apiError);
    throw apiError;
  });

  /** Ordered from the least to the most recently used. */
  const cachedResponses = new Map<string, { etag: string; body: unknown }>();

  function cacheResponse(key: string, etag: string, body: unknown): void {
    cachedResponses.delete(key);
    cachedResponses.set(key, { etag, body });
    const [oldestKey] = cachedResponses.keys();
    if (oldestKey && cachedResponses.size > MAX_CACHED_RESPONSES) cachedResponses.delete(oldestKey);
  }

  async function send(
    route: string,
    input: AnyRequestInput = {},
    options: RequestOptions = {},
  ): Promise<unknown> {
    const { method, url } = resolveRoute(route, input.path);
    const cacheKey = JSON.stringify([method, url, input.query]);
    const cached = cachedResponses.get(cacheKey);
    const response = await http.request<unknown>({
      method,
      url,
      params: input.query,
      data: input.body,
      headers: cached ? { "If-None-Match": cached.etag } : {},
      signal: options.signal,
      timeout: options.timeoutMs ?? REQUEST_TIMEOUT_MS,
    });

    const serverTimeMs = Date.parse(String(response.headers.date));
    if (!Number.isNaN(serverTimeMs)) onServerTime?.(serverTimeMs);
    if (response.status === 204) return null;

    const body = response.status === 304 ? cached?.body : response.data;
    const { etag } = response.headers;
    if (method === "GET" && typeof etag === "string") cacheResponse(cacheKey, etag, body);
    return body;
  }

  return { send, request: send as ApiClient["request"] };
}
