import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createMemorySource } from '@forum/core/features/media/byte-source';
import { uploadMedia, type PreparedMedia } from '@forum/core/features/media/upload';
import { addTags, addVaultItem, createAlbum } from '@forum/core/features/vault/commands';
import type { Bytes } from '@forum/core/platform';
import sharp from 'sharp';
import type { DemoMemberKey } from '../members';
import { getDemoInstant, type DemoForum, type DemoMember, type DemoStep } from '../timeline';
import { drawLandscape, LANDSCAPE_SIZE, type Landscape } from './landscape';

interface DemoItem extends Landscape {
  tags?: string[];
  /** The file is `sunset.mp4`: a slow zoom into this landscape, made with ffmpeg. */
  isVideo?: boolean;
}

interface DemoAlbum {
  name: string;
  member: DemoMemberKey;
  daysAgo: number;
  items: DemoItem[];
}

const THUMBNAIL_WIDTH = 560;

const DEMO_ALBUMS: DemoAlbum[] = [
  {
    name: 'Ridge walk',
    member: 'tomas',
    daysAgo: 96,
    items: [
      { palette: 'mist', seed: 1, tags: ['Hike'] },
      { palette: 'autumn', seed: 2, tags: ['Hike', 'Favorites'] },
      { palette: 'noon', seed: 3, tags: ['Hike'] },
      { palette: 'sunset', seed: 4 },
      { palette: 'autumn', seed: 5, hasLake: true, tags: ['Lake'] },
      { palette: 'dawn', seed: 6 },
    ],
  },
  {
    name: 'Lake retreat',
    member: 'nora',
    daysAgo: 33,
    items: [
      { palette: 'night', seed: 7, hasLake: true, tags: ['Lake'] },
      { palette: 'mist', seed: 8, hasLake: true, tags: ['Lake'] },
      { palette: 'autumn', seed: 9, tags: ['Hike'] },
      { palette: 'noon', seed: 10, hasLake: true, tags: ['Lake'] },
      { palette: 'sunset', seed: 11, hasLake: true, isVideo: true, tags: ['Favorites'] },
      { palette: 'dawn', seed: 12, hasLake: true, tags: ['Lake', 'Favorites'] },
    ],
  },
];

async function renderJpeg(landscape: Landscape, width: number): Promise<Bytes> {
  const picture = sharp(Buffer.from(drawLandscape(landscape)));
  return new Uint8Array(await picture.resize(width).jpeg({ quality: 90 }).toBuffer());
}

export async function prepareItem(item: DemoItem): Promise<PreparedMedia> {
  const thumbnail = await renderJpeg(item, THUMBNAIL_WIDTH);
  if (item.isVideo) {
    const content = createMemorySource(await readFile(path.join(import.meta.dirname, 'sunset.mp4')));
    return { kind: 'video', mimeType: 'video/mp4', width: 960, height: 640, durationMs: 5000, content, thumbnail };
  }
  const content = createMemorySource(await renderJpeg(item, LANDSCAPE_SIZE.width));
  return { kind: 'photo', mimeType: 'image/jpeg', ...LANDSCAPE_SIZE, durationMs: null, content, thumbnail };
}

async function uploadAlbum({ client, sync }: DemoMember, { name, items }: DemoAlbum): Promise<void> {
  const albumId = sync.generateId();
  await sync.execute(createAlbum, { id: albumId, name });
  for (const item of items) {
    const media = await uploadMedia(client.session, await prepareItem(item));
    await sync.execute(addVaultItem, { media, albumId });
    const tags = item.tags?.map((tagName) => ({ id: sync.generateId(), mediaId: media.id, name: tagName }));
    if (tags) await sync.execute(addTags, { tags });
  }
}

export function listVaultSteps({ members, today }: DemoForum): DemoStep[] {
  return DEMO_ALBUMS.map((album) => ({
    at: getDemoInstant(today.subtract({ days: album.daysAgo }), '20:15'),
    actor: members[album.member],
    run: () => uploadAlbum(members[album.member], album),
  }));
}
