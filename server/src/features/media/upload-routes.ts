import { timingSafeEqual } from 'node:crypto';
import { MAX_THUMBNAIL_BYTES } from '@forum/core/features/media/limits';
import { cancelUploadRoute, continueUploadRoute, writePartRoute } from '@forum/core/features/media/routes';
import { buildRoutePath } from '@forum/core/http/api';
import { getChunkRange, listFileParts, PART_OVERHEAD_BYTES, type FilePart } from '@forum/core/keys/file-cipher';
import { refuseUnless } from '@forum/core/sync/errors';
import { HttpError } from '../../http/http-error';
import { defineRouteHandler } from '../../http/route-handler';
import type { ServerServices } from '../../server-context';
import {
  findBlob,
  getBlobKey,
  reserveBlob,
  updateUploadState,
  type BlobDescription,
  type BlobRecord,
} from './blob-records';
import { discardUpload } from './erase-blobs';
import { storePart } from './store-part';

export const UPLOAD_URL_LIFETIME_MS = 30 * 60 * 1000;
const MAX_TARGETS_PER_RESPONSE = 40;

const UPLOAD_ENDED_MESSAGE = 'This upload has ended. Add the file again.';

interface UploadGrant {
  memberId: string;
  id: string;
  part: FilePart;
  expiresAt: number;
}

function signGrant({ secret }: ServerServices, { memberId, id, part, expiresAt }: UploadGrant): string {
  return secret.computeHash('upload-url', memberId, id, String(part), String(expiresAt));
}

function buildUploadUrl(services: ServerServices, grant: UploadGrant): string {
  const { id, part, expiresAt } = grant;
  const query = { expiresAt, signature: signGrant(services, grant) };
  return buildRoutePath(writePartRoute, { params: { id, part }, query });
}

function hasExpectedSize(payload: Uint8Array, part: FilePart, fileByteCount: number): boolean {
  const plaintextBytes = payload.length - PART_OVERHEAD_BYTES;
  if (part === 'thumbnail') return plaintextBytes > 0 && plaintextBytes <= MAX_THUMBNAIL_BYTES;
  const [start, end] = getChunkRange(fileByteCount, part);
  return plaintextBytes > 0 && plaintextBytes === end - start;
}

async function findOrReserveBlob(services: ServerServices, blob: BlobDescription): Promise<BlobRecord | undefined> {
  const storedBlob = await findBlob(services.db.kysely, blob);
  if (storedBlob) return storedBlob;
  await reserveBlob(services, blob);
  return findBlob(services.db.kysely, blob);
}

export const continueUpload = defineRouteHandler(continueUploadRoute, async (context, { caller, params, body }) => {
  const { forumId, memberId } = caller;
  const address = { forumId, id: params.id };
  const blob = await findOrReserveBlob(context, { ...address, ...body, uploaderId: memberId });
  const isSameUpload = blob?.uploaderId === memberId && blob.kind === body.kind && blob.byteCount === body.byteCount;
  refuseUnless(isSameUpload && blob.state !== 'deleted', UPLOAD_ENDED_MESSAGE);

  const storedParts = new Set(await context.blobs.listParts(getBlobKey(address)));
  const missingParts = listFileParts(blob.byteCount).filter((part) => !storedParts.has(String(part)));
  await updateUploadState(context, address, missingParts.length === 0 ? 'complete' : 'uploading');

  const expiresAt = Math.floor(context.clock.now()) + UPLOAD_URL_LIFETIME_MS;
  const targets = missingParts
    .slice(0, MAX_TARGETS_PER_RESPONSE)
    .map((part) => ({ part, url: buildUploadUrl(context, { memberId, id: params.id, part, expiresAt }) }));
  return { missingPartCount: missingParts.length, targets };
});

export const writePart = defineRouteHandler(writePartRoute, async (context, { caller, params, query, request }) => {
  const expectedSignature = signGrant(context, { ...params, memberId: caller.memberId, expiresAt: query.expiresAt });
  const isAuthentic = timingSafeEqual(Buffer.from(query.signature), Buffer.from(expectedSignature));
  if (!isAuthentic || query.expiresAt <= context.clock.now()) {
    throw new HttpError(403, { message: 'The upload took too long. Try again.' });
  }
  const blob = await findBlob(context.db.kysely, { forumId: caller.forumId, id: params.id });
  refuseUnless(blob?.state === 'uploading' && blob.uploaderId === caller.memberId, UPLOAD_ENDED_MESSAGE);
  const payload = request.body;
  refuseUnless(
    payload instanceof Uint8Array && hasExpectedSize(payload, params.part, blob.byteCount),
    'Part of the file did not arrive whole. Try again.',
  );
  await storePart(context, blob, params.part, payload);
});

export const cancelUpload = defineRouteHandler(cancelUploadRoute, (context, { caller, params }) =>
  discardUpload(context, { forumId: caller.forumId, id: params.id, uploaderId: caller.memberId }),
);
