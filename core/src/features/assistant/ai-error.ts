export const AI_FAILURE_REASONS = ['not-set-up', 'unavailable', 'busy'] as const;
export type AiFailureReason = (typeof AI_FAILURE_REASONS)[number];

const NOTICES: Record<AiFailureReason, { title: string; message: string }> = {
  'not-set-up': { title: 'AI is not set up', message: 'Whoever runs your forum’s server can switch it on.' },
  unavailable: { title: 'Assistant unavailable', message: 'What you wrote is still here. Try again in a moment.' },
  busy: { title: 'Assistant unavailable', message: 'Other videos are being made. Try again in a few minutes.' },
};

/** An AI request that produced no result. `title` and `message` are shown to the member. */
export class AiError extends Error {
  override name = 'AiError';
  readonly title: string;

  constructor(readonly reason: AiFailureReason) {
    super(NOTICES[reason].message);
    this.title = NOTICES[reason].title;
  }
}
