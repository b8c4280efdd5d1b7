import { createOrganizedTextsSchema, providerReplySchema } from '@forum/core/features/assistant/ai-schemas';
import {
  aiStatusRoute,
  assistantReplyRoute,
  organizeUpdateRoute,
  startVideoJobRoute,
} from '@forum/core/features/assistant/routes';
import { mediaItems } from '@forum/core/features/media/tables';
import { refuseUnless } from '@forum/core/sync/errors';
import type { RateLimit } from '../http/rate-limiter';
import { defineRouteHandler } from '../http/route-handler';
import type { ServerFeature } from '../server-feature';
import { callProvider } from './call-provider';
import { runVideoJob } from './video-job';
import { failExpiredVideos } from './video-status';

const TEXT_LIMIT: RateLimit = { name: 'ai-text', maxCount: 30, windowSeconds: 10 * 60 };
const VIDEO_LIMIT: RateLimit = { name: 'ai-video', maxCount: 10, windowSeconds: 60 * 60 };
const NOT_SET_UP = { failure: 'not-set-up' } as const;

const readStatus = defineRouteHandler(aiStatusRoute, ({ ai }) => Promise.resolve({ isSetUp: ai !== undefined }));

const organizeUpdate = defineRouteHandler(organizeUpdateRoute, async (context, { body, caller }) => {
  const { ai, rateLimiter, logger, settings } = context;
  if (!ai) return NOT_SET_UP;
  await rateLimiter.consume(TEXT_LIMIT, caller.memberId);
  return callProvider(logger, {
    run: (signal) => ai.organizeUpdate(body, signal),
    resultSchema: createOrganizedTextsSchema(body),
    timeoutMs: settings.AI_TIMEOUT_MS,
  });
});

const replyToMessage = defineRouteHandler(assistantReplyRoute, async (context, { body, caller }) => {
  const { ai, rateLimiter, logger, settings } = context;
  if (!ai) return NOT_SET_UP;
  await rateLimiter.consume(TEXT_LIMIT, caller.memberId);
  return callProvider(logger, {
    run: (signal) => ai.replyToMessage(body, signal),
    resultSchema: providerReplySchema,
    timeoutMs: settings.AI_TIMEOUT_MS,
  });
});

const startVideoJob = defineRouteHandler(startVideoJobRoute, async (context, { params: { id }, body, caller }) => {
  const { ai, rateLimiter, engine, videoJobs, clock, settings } = context;
  const { forumId, memberId } = caller;
  if (!ai) return NOT_SET_UP;
  await rateLimiter.consume(VIDEO_LIMIT, memberId);
  const { video } = await engine.commit(forumId, async ({ read }) => ({
    changes: [],
    video: await read.getRow(mediaItems, id),
  }));
  refuseUnless(video?.uploaderId === memberId && video.generationStatus === 'pending', 'It is no longer there.');

  const job = {
    provider: ai,
    request: { prompt: body.prompt, images: body.images.map((image) => Buffer.from(image, 'base64url')) },
    file: { forumId, id, uploaderId: memberId, fileKey: body.fileKey },
    timeoutMs: Math.max(0, Date.parse(video.createdAt) + settings.AI_VIDEO_TIMEOUT_MS - clock.now()),
  };
  const isStarted = videoJobs.startJob(`${forumId}/${id}`, (controller) =>
    runVideoJob(context, { ...job, controller }),
  );
  return isStarted ? ({ result: 'started' } as const) : ({ failure: 'busy' } as const);
});

export const aiFeature: ServerFeature = {
  routes: [readStatus, organizeUpdate, replyToMessage, startVideoJob],
  jobs: [{ name: 'fail-expired-videos', schedule: '* * * * *', run: failExpiredVideos }],
};
