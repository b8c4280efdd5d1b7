// The local provider's `Encoder`. It runs as a child process, because the WebAssembly encoder is synchronous.
import { buffer } from 'node:stream/consumers';
import h264 from 'h264-mp4-encoder';
import {
  SLIDE_CHANNEL_COUNT,
  SLIDE_HEIGHT,
  SLIDE_SECONDS,
  SLIDE_WIDTH,
} from '../../integrations/slideshow/slide-format';

const FRAME_RATE = 4;
const FRAMES_PER_SLIDE = FRAME_RATE * SLIDE_SECONDS;
const BYTES_PER_SLIDE = SLIDE_WIDTH * SLIDE_HEIGHT * SLIDE_CHANNEL_COUNT;

const slides = await buffer(process.stdin);
const encoder = await h264.createH264MP4Encoder();
encoder.width = SLIDE_WIDTH;
encoder.height = SLIDE_HEIGHT;
encoder.frameRate = FRAME_RATE;
encoder.groupOfPictures = FRAMES_PER_SLIDE;
encoder.quantizationParameter = 24;
encoder.speed = 10;
encoder.initialize();

for (let offset = 0; offset < slides.length; offset += BYTES_PER_SLIDE) {
  const slide = slides.subarray(offset, offset + BYTES_PER_SLIDE);
  for (let frameIndex = 0; frameIndex < FRAMES_PER_SLIDE; frameIndex++) encoder.addFrameRgba(slide);
}
encoder.finalize();
process.stdout.write(encoder.FS.readFile(encoder.outputFilename));
