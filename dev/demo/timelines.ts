import { listChatSteps } from './chat';
import { listFinanceSteps } from './finance';
import { listMeetingSteps } from './meetings';
import type { DemoTimeline } from './timeline';
import { listWellnessSteps } from './wellness';
import { listVaultSteps } from './vault/steps';

// prettier-ignore
export const demoTimelines: DemoTimeline[] = [
  listMeetingSteps,
  listFinanceSteps,
  listVaultSteps,
  listChatSteps,
  listWellnessSteps,
];
