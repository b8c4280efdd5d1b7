import type { Session } from '../../client/session';
import { requireForumConnection } from '../../client/session-guards';
import { generateKey } from '../../keys/derivation';
import { encodeBase64Url } from '../../keys/encoding';
import type { Bytes } from '../../platform';
import { refuseUnless } from '../../sync/errors';
import { downloadContent, downloadPart } from '../media/download';
import { mediaItems, type MediaFile } from '../media/tables';
import { deleteVaultItems } from '../vault/commands';
import { readAiResult } from './ai-request';
import { requestVideo } from './commands';
import { startVideoJobRoute } from './routes';
import { videoRequests } from './tables';

/** The request carries several megabytes of images. */
const UPLOAD_OPTIONS = { timeoutMs: 120_000 };

type DownscalePhoto = (jpeg: Bytes) => Promise<Bytes>;

interface VideoOptions {
  /** The member's own uploads, in playing order. */
  sources: readonly MediaFile[];
  prompt: string;
  downscalePhoto: DownscalePhoto;
}

/** Reads one source at a time, because a decoded photo takes up to 64 MB. A clip is represented by its poster. */
async function encodeImages(session: Session, { sources, downscalePhoto }: VideoOptions): Promise<string[]> {
  const images: string[] = [];
  for (const source of sources) {
    const jpeg =
      source.kind === 'photo'
        ? await downscalePhoto(await downloadContent(session, source))
        : await downloadPart(session, source, 'thumbnail');
    images.push(encodeBase64Url(jpeg));
  }
  return images;
}

/** Resolves to the id of a pending vault item once the server has started its job. A rejection leaves no item. */
export async function generateVideo(session: Session, options: VideoOptions): Promise<string> {
  const { sync } = requireForumConnection(session);
  const { sources, prompt } = options;
  const images = await encodeImages(session, options);
  const id = sync.generateId();
  const fileKey = generateKey(session.platform.crypto);
  await sync.execute(requestVideo, { id, fileKey, prompt, sourceIds: sources.map((source) => source.id) });
  try {
    const input = { params: { id }, body: { fileKey, prompt, images } };
    await readAiResult(session, session.api.call(startVideoJobRoute, input, UPLOAD_OPTIONS));
    return id;
  } catch (error) {
    await sync.execute(deleteVaultItems, { ids: [id] });
    throw error;
  }
}

/** Replaces a failed video with a new one from the same prompt and the sources that still exist. Returns its id. */
export async function retryVideo(session: Session, failedId: string, downscalePhoto: DownscalePhoto): Promise<string> {
  const { sync } = requireForumConnection(session);
  const request = await sync.getRow(videoRequests, failedId);
  refuseUnless(request, 'Select the photos and generate a new video.');
  const rows = await Promise.all(request.sourceIds.map((sourceId) => sync.getRow(mediaItems, sourceId)));
  const sources = rows.filter((row) => row !== undefined);
  refuseUnless(sources.length > 0, 'The photos for this video are no longer in the vault.');
  const id = await generateVideo(session, { sources, prompt: request.prompt, downscalePhoto });
  await sync.execute(deleteVaultItems, { ids: [failedId] });
  return id;
}
