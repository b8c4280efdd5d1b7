import { deleteRow, type Change } from '../../sync/changes';
import type { Reader } from '../../sync/command';
import { videoRequests } from '../assistant/tables';
import { mediaItems } from '../media/tables';
import { mediaTags } from './tables';

/** Returns the changes that delete media items together with their tags and video requests. */
export async function listMediaDeletions(read: Reader, mediaIds: readonly string[]): Promise<Change[]> {
  const deletedIds = new Set(mediaIds);
  const tags = (await read.listRows(mediaTags)).filter(({ mediaId }) => deletedIds.has(mediaId));
  const requests = (await read.listRows(videoRequests)).filter(({ id }) => deletedIds.has(id));
  return [
    ...tags.map(({ id }) => deleteRow(mediaTags, id)),
    ...requests.map(({ id }) => deleteRow(videoRequests, id)),
    ...mediaIds.map((id) => deleteRow(mediaItems, id)),
  ];
}
