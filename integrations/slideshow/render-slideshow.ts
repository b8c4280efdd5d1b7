import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { GeneratedVideo, VideoRequest } from '@forum/server/ai/ai-provider';
import { BufferSource, BufferTarget, Conversion, Input, MP4, Mp4OutputFormat, Output } from 'mediabunny';
import { drawPoster, drawSlides } from './draw-slides';
import { SLIDE_HEIGHT, SLIDE_WIDTH } from './slide-format';

/** A program that reads raw slides from standard input and writes an H.264 MP4 to standard output. */
export interface Encoder {
  command: string;
  args: readonly string[];
}

/** Only pixels reach the encoder, through a pipe, so no member's content is in an argument or a file. */
async function runEncoder({ command, args }: Encoder, slides: Buffer[], signal: AbortSignal): Promise<Buffer> {
  const child = spawn(command, args, { signal, killSignal: 'SIGKILL', stdio: ['pipe', 'pipe', 'inherit'] });
  const [output] = await Promise.all([buffer(child.stdout), pipeline(slides, child.stdin), once(child, 'close')]);
  if (child.exitCode !== 0) throw new Error(`${command} exited with code ${child.exitCode}`);
  return output;
}

/** Moves the index to the start of the file, so that playback can begin before the download ends. */
async function remuxForFastStart(encodedVideo: Uint8Array): Promise<Pick<GeneratedVideo, 'mp4' | 'durationMs'>> {
  const input = new Input({ source: new BufferSource(encodedVideo), formats: [MP4] });
  const target = new BufferTarget();
  const output = new Output({ target, format: new Mp4OutputFormat({ fastStart: 'in-memory' }) });
  const conversion = await Conversion.init({ input, output });
  await conversion.execute();
  if (!target.buffer) throw new Error('The MP4 conversion produced no output');
  return { mp4: new Uint8Array(target.buffer), durationMs: Math.round((await input.computeDuration()) * 1000) };
}

export async function renderSlideshow(
  request: VideoRequest,
  encoder: Encoder,
  signal: AbortSignal,
): Promise<GeneratedVideo> {
  const encodedVideo = await runEncoder(encoder, await drawSlides(request), signal);
  const { mp4, durationMs } = await remuxForFastStart(encodedVideo);
  return { mp4, durationMs, poster: await drawPoster(request), width: SLIDE_WIDTH, height: SLIDE_HEIGHT };
}
