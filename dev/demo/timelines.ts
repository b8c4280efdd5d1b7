import { listChatSteps } from './chat';
import { listMeetingSteps } from './meetings';
import type { DemoTimeline } from './timeline';
import { listWellnessSteps } from './wellness';
import { listVaultSteps } from './vault/steps';

// prettier-ignore
export const demoTimelines: DemoTimeline[] = [
  listMeetingSteps,
  listVaultSteps,
  listChatSteps,
  listWellnessSteps,
];
