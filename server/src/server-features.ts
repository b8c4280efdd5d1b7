import { accountsFeature } from './accounts/feature';
import { aiFeature } from './ai/feature';
import { chatFeature } from './features/chat/feature';
import { devicesFeature } from './features/devices/feature';
import { forumFeature } from './features/forum/feature';
import { mediaFeature } from './features/media/feature';
import { membershipFeature } from './features/membership/feature';
import { myDataFeature } from './features/my-data/feature';
import { notificationsFeature } from './features/notifications/feature';
import { recoveryFeature } from './features/recovery/feature';
import { wellnessFeature } from './features/wellness/feature';
import type { ServerFeature } from './server-feature';

/** One entry per feature that has server-only work. */
export const serverFeatures: readonly ServerFeature[] = [
  accountsFeature,
  forumFeature,
  membershipFeature,
  devicesFeature,
  recoveryFeature,
  myDataFeature,
  mediaFeature,
  aiFeature,
  chatFeature,
  notificationsFeature,
  wellnessFeature,
];
