import type { Network } from '../platform';
import { ConnectionRequiredError, RefusalError } from '../sync/errors';
import type { AccessEndReason } from '../sync/protocol';
import { FieldError } from './errors';
import { errorBodySchema, type Route, type RouteInput, type RouteResponse } from './route';

const DEFAULT_TIMEOUT_MS = 20_000;

interface CallOptions {
  timeoutMs?: number;
  /** Replaces the session's token for this call. */
  token?: string;
}

type RawRequest = RequestInit & { headers?: Record<string, string> };

export interface Api {
  /**
   * Rejects with `ZodError` for an invalid body, `RefusalError` or `FieldError` if the server refuses, and
   * `ConnectionRequiredError` on a network failure, timeout or server fault.
   */
  call: <R extends Route>(route: R, input: RouteInput<R>, options?: CallOptions) => Promise<RouteResponse<R>>;
  /** An authorized request for binary bodies. Rejects like `call`. It has no timeout: pass `init.signal`. */
  fetchRaw: (path: string, init?: RawRequest) => Promise<Response>;
}

interface ApiOptions {
  network: Network;
  getToken: () => string | null;
  /** `token` is the one that the server rejected. */
  onAccessEnded: (reason: AccessEndReason, token: string) => Promise<void>;
}

interface RequestParts {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

/** Returns the route's path with its parameters filled in and its query string appended. */
export function buildRoutePath(route: Route, { params = {}, query = {} }: RequestParts): string {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(params[name])));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

function throwConnectionRequired(cause: unknown): never {
  throw new ConnectionRequiredError({ cause });
}

export function createApi({ network, getToken, onAccessEnded }: ApiOptions): Api {
  async function sendRequest(path: string, init: RawRequest, token: string | null): Promise<Response> {
    const headers = { ...init.headers, ...(token && { authorization: `Bearer ${token}` }) };
    const response = await network.fetch(network.serverUrl + path, { ...init, headers }).catch(throwConnectionRequired);
    if (response.ok) return response;

    // A body in any other format comes from a proxy or a captive portal.
    const { data: error } = errorBodySchema.safeParse(await response.json().catch(throwConnectionRequired));
    if (!error || response.status >= 500) throwConnectionRequired(new Error(`HTTP status ${response.status}`));
    if (error.accessEndReason && token) await onAccessEnded(error.accessEndReason, token);
    throw error.field ? new FieldError(error.field, error.message) : new RefusalError(error.message);
  }

  async function sendJson(
    route: Route,
    parts: RequestParts,
    signal: AbortSignal,
    token: string | null,
  ): Promise<unknown> {
    const content = route.body && {
      body: JSON.stringify(route.body.parse(parts.body)),
      headers: { 'content-type': 'application/json' },
    };
    const response = await sendRequest(
      buildRoutePath(route, parts),
      { method: route.method, signal, ...content },
      token,
    );
    return route.response?.parse(await response.json().catch(throwConnectionRequired));
  }

  return {
    fetchRaw: (path, init = {}) => sendRequest(path, init, getToken()),
    async call(route, input, { timeoutMs = DEFAULT_TIMEOUT_MS, token } = {}) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const response = await sendJson(route, input as RequestParts, controller.signal, token ?? getToken());
        return response as RouteResponse<typeof route>;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
