import type { Api } from '../../http/api';
import type { Bytes } from '../../platform';
import { ConnectionRequiredError } from '../../sync/errors';

/** Five concurrent parts fit in this time at 27 KB a second. */
const PART_TIMEOUT_MS = 200_000;
/** With any other `redirect` and `window`, the Fetch standard clones the body in case it must be sent again. */
const SINGLE_SEND_OPTIONS = { redirect: 'error', window: null } as const;

/** Sends one binary request and returns the response's body. Rejects like `api.call`, also if `init.signal` aborts. */
export async function requestPart(api: Api, path: string, init: Parameters<Api['fetchRaw']>[1] = {}): Promise<Bytes> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, PART_TIMEOUT_MS);
  if (init.signal?.aborted) abortRequest();
  init.signal?.addEventListener('abort', abortRequest);
  try {
    const response = await api.fetchRaw(path, { ...init, ...SINGLE_SEND_OPTIONS, signal: controller.signal });
    const body = await response.arrayBuffer().catch((cause: unknown) => {
      throw new ConnectionRequiredError({ cause });
    });
    return new Uint8Array(body);
  } finally {
    clearTimeout(timer);
    init.signal?.removeEventListener('abort', abortRequest);
  }
}
