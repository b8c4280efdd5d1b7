import { createRequire } from 'node:module';
import type { VideoRequest } from '@forum/server/ai/ai-provider';
import { escape } from 'es-toolkit/string';
import sharp from 'sharp';
import { SLIDE_CHANNEL_COUNT, SLIDE_HEIGHT, SLIDE_WIDTH } from './slide-format';

const SLIDE_LAYOUT = { width: SLIDE_WIDTH, height: SLIDE_HEIGHT, channels: SLIDE_CHANNEL_COUNT } as const;
const INPUT_OPTIONS = { limitInputPixels: 4096 * 4096 };
const POSTER_LONG_EDGE = 560;
const COLORS = { titleBackground: '#173D31', titleText: '#FAF6EC', letterbox: '#101714' };
const TITLE_FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/newsreader/400Regular/Newsreader_400Regular.ttf',
);

function drawTitleCard(title: string): Promise<Buffer> {
  const text = {
    // sharp parses this as Pango markup.
    text: `<span foreground="${COLORS.titleText}">${escape(title)}</span>`,
    font: `Newsreader ${title.length > 40 ? 48 : 84}`,
    fontfile: TITLE_FONT_PATH,
    width: SLIDE_WIDTH * 0.8,
    align: 'centre',
    wrap: 'word-char',
    rgba: true,
  } as const;
  return sharp({ create: { ...SLIDE_LAYOUT, background: COLORS.titleBackground } })
    .composite([{ input: { text } }])
    .raw()
    .toBuffer();
}

function drawImageSlide(jpeg: Uint8Array): Promise<Buffer> {
  return sharp(jpeg, INPUT_OPTIONS)
    .resize(SLIDE_WIDTH, SLIDE_HEIGHT, { fit: 'contain', background: COLORS.letterbox })
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
}

/** Returns a title card if the prompt has visible text, then one slide per image. */
export async function drawSlides({ prompt, images }: VideoRequest): Promise<Buffer[]> {
  const title = prompt.replace(/[\p{Cc}\s]+/gu, ' ').trim();
  const slides = /[\p{L}\p{N}\p{P}\p{S}]/u.test(title) ? [await drawTitleCard(title)] : [];
  // One at a time: sharp shares libuv's thread pool with file access and password hashing.
  for (const image of images) slides.push(await drawImageSlide(image));
  return slides;
}

export function drawPoster({ images: [firstImage] }: VideoRequest): Promise<Buffer> {
  return sharp(firstImage, INPUT_OPTIONS)
    .resize(POSTER_LONG_EDGE, POSTER_LONG_EDGE, { fit: 'inside' })
    .jpeg()
    .toBuffer();
}
