import { registerRoute } from 'workbox-routing';
import {
  VIDEO_PATH_PREFIX,
  type VideoRangeReply,
  type VideoRangeRequest,
} from '../src/device/media/video-range-protocol';

declare const self: ServiceWorkerGlobalScope;

/** Video elements send only `bytes=START-` and `bytes=START-LAST`. */
const RANGE_PATTERN = /^bytes=(\d+)-(\d+)?$/;

function requestRange(client: Client, request: VideoRangeRequest): Promise<VideoRangeReply> {
  const { port1, port2 } = new MessageChannel();
  client.postMessage(request, [port2]);
  return new Promise((resolve) => {
    port1.onmessage = ({ data }: MessageEvent<VideoRangeReply>) => {
      port1.close();
      resolve(data);
    };
  });
}

/** A response made directly from bytes would keep a copy of them until a full garbage collection. */
function createByteStream(bytes: Uint8Array): ReadableStream<Uint8Array> {
  return new ReadableStream({
    start(controller) {
      controller.enqueue(bytes);
      controller.close();
    },
  });
}

/** Responds with at most one chunk. The video element then requests the next range by itself. */
async function respondWithRange({ request, clientId }: FetchEvent): Promise<Response> {
  const [, startText, lastText] = RANGE_PATTERN.exec(request.headers.get('range') ?? '') ?? [];
  const start = Number(startText ?? 0);
  const client = await self.clients.get(clientId);
  const { pathname } = new URL(request.url);
  const reply = client && (await requestRange(client, { type: 'video-range', pathname, start }));
  if (!reply) return new Response(null, { status: 404 });

  const body = reply.bytes.subarray(0, Number(lastText ?? Infinity) - start + 1);
  return new Response(createByteStream(body), {
    status: 206,
    headers: {
      'accept-ranges': 'bytes',
      'cache-control': 'no-store',
      'content-length': String(body.length),
      'content-range': `bytes ${start}-${start + body.length - 1}/${reply.byteCount}`,
      'content-type': reply.mimeType,
    },
  });
}

export function registerSealedVideo(): void {
  registerRoute(
    ({ request, url }) => request.mode !== 'navigate' && url.pathname.startsWith(VIDEO_PATH_PREFIX),
    ({ event }) => respondWithRange(event as FetchEvent),
  );
}
