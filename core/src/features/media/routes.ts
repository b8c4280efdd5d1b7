import { defineRoute } from '../../http/route';
import { CHUNK_BYTES, PART_OVERHEAD_BYTES } from '../../keys/file-cipher';
import { idSchema } from '../../sync/column-types';
import * as z from '../../zod';

export const SEALED_PART_CONTENT_TYPE = 'application/octet-stream';

const partSchema = z.union([z.literal('thumbnail'), z.coerce.number().int().min(0)]);
const fileParams = z.object({ id: idSchema });
const partParams = fileParams.extend({ part: partSchema });

export const continueUploadRoute = defineRoute({
  method: 'POST',
  path: '/api/media/:id/upload',
  access: 'member',
  summary: 'Start or resume an upload. Returns short-lived URLs for the next parts, and none once it is complete.',
  params: fileParams,
  body: z.object({ kind: z.enum(['photo', 'video']), byteCount: z.int().min(1) }),
  response: z.object({
    missingPartCount: z.int(),
    /** Each `url` is relative to the server's origin. */
    targets: z.array(z.object({ part: partSchema, url: z.string().startsWith('/') })),
  }),
});

export const cancelUploadRoute = defineRoute({
  method: 'DELETE',
  path: '/api/media/:id/upload',
  access: 'member',
  summary: 'Erase an upload that no row refers to',
  params: fileParams,
});

export const writePartRoute = defineRoute({
  method: 'PUT',
  path: '/api/media/:id/parts/:part',
  access: 'member',
  summary: 'Store one sealed part at an upload URL',
  params: partParams,
  query: z.object({ expiresAt: z.coerce.number().int(), signature: z.string().regex(/^[\w-]{43}$/) }),
  maxBodyBytes: CHUNK_BYTES + PART_OVERHEAD_BYTES,
});

export const readPartRoute = defineRoute({
  method: 'GET',
  path: '/api/media/:id/parts/:part',
  access: 'member',
  summary: 'Download one sealed part',
  params: partParams,
});
