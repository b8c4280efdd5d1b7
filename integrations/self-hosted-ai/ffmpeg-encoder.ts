import type { Encoder } from '../slideshow/render-slideshow';
import { SLIDE_HEIGHT, SLIDE_SECONDS, SLIDE_WIDTH } from '../slideshow/slide-format';

/** Repeats each slide twice a second, then interpolates between frames, which gives a half-second cross-fade. */
const FILTERS = [
  'scale=out_color_matrix=bt709',
  'format=yuv420p',
  'fps=2',
  'framerate=fps=24:interp_start=0:interp_end=255:scene=100',
];

const ARGS = [
  ['-loglevel', 'error'],
  ['-f', 'rawvideo', '-pixel_format', 'rgba', '-video_size', `${SLIDE_WIDTH}x${SLIDE_HEIGHT}`],
  ['-framerate', `1/${SLIDE_SECONDS}`, '-i', 'pipe:0'],
  ['-vf', FILTERS.join(',')],
  ['-c:v', 'libx264', '-preset', 'veryfast', '-threads', '2', '-colorspace', 'bt709'],
  // A pipe cannot seek, so the output is fragmented.
  ['-movflags', 'frag_keyframe+empty_moov', '-bf', '0', '-f', 'mp4', 'pipe:1'],
].flat();

export function createFfmpegEncoder(ffmpegPath: string): Encoder {
  return { command: ffmpegPath, args: ARGS };
}
