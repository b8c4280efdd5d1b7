import path from 'node:path';
import type { AiProvider } from '@forum/server/ai/ai-provider';
import { mapValues } from 'es-toolkit/object';
import { buildLocalReply } from './local-reply';
import { tidyLine, tidyProse } from './tidy-text';

const WASM_ENCODER = {
  command: process.execPath,
  args: ['--import', 'tsx', path.join(import.meta.dirname, 'encode-slides.ts')],
};

/** Works by rules, with no model, network call or system package. */
export const localAiProvider: AiProvider = {
  organizeUpdate: (texts) =>
    Promise.resolve(
      mapValues(texts, (text = '', field) => (field.includes('.rock') ? tidyLine(text) : tidyProse(text))),
    ),
  replyToMessage: (request) => Promise.resolve(buildLocalReply(request)),
  transcribeAudio: () => Promise.reject(new Error('The local provider does not transcribe audio')),
  async generateVideo(request, signal) {
    // Loaded on use: every test server has this provider, and few need sharp.
    const { renderSlideshow } = await import('../../integrations/slideshow/render-slideshow');
    return renderSlideshow(request, WASM_ENCODER, signal);
  },
};
