import type { Membership } from '@forum/core/features/accounts/routes';
import { readPartRoute, SEALED_PART_CONTENT_TYPE } from '@forum/core/features/media/routes';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { HttpError } from '../../http/http-error';
import { defineRouteHandler } from '../../http/route-handler';
import { getBlobKey } from './blob-records';

/** A file is readable by its row's audience. Until it has a row, only its uploader may preview it. */
async function canReadFile(db: Database, { forumId, memberId }: Membership, id: string): Promise<boolean> {
  const { rows } = await sql`
    select id from media_items
    where forum_id = ${forumId} and id = ${id} and (audience is null or ${memberId} = any(audience))
    union all
    select id from blobs
    where forum_id = ${forumId} and id = ${id} and state = 'complete' and uploader_id = ${memberId}`.execute(db.kysely);
  return rows.length > 0;
}

export const readPart = defineRouteHandler(readPartRoute, async ({ db, blobs }, { caller, params, reply }) => {
  const blobKey = getBlobKey({ forumId: caller.forumId, id: params.id });
  const payload = (await canReadFile(db, caller, params.id)) && (await blobs.readPart(blobKey, String(params.part)));
  if (!payload) throw new HttpError(404, { message: 'It is no longer there.' });
  reply.type(SEALED_PART_CONTENT_TYPE);
  return payload;
});
