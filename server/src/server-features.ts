import { accountsFeature } from './accounts/feature';
import { forumFeature } from './features/forum/feature';
import { mediaFeature } from './features/media/feature';
import { wellnessFeature } from './features/wellness/feature';
import type { ServerFeature } from './server-feature';

/** One entry per feature that has server-only work. */
export const serverFeatures: readonly ServerFeature[] = [accountsFeature, forumFeature, mediaFeature, wellnessFeature];
