import { listChatSteps } from './chat';
import { listFinanceSteps } from './finance';
import { listMeetingYearSteps } from './meeting-year';
import { listMeetingSteps } from './meetings';
import { listParkingSteps } from './parking-lot';
import type { DemoTimeline } from './timeline';
import { listUpdateSteps } from './updates/steps';
import { listWellnessSteps } from './wellness';
import { listVaultSteps } from './vault/steps';

// prettier-ignore
export const demoTimelines: DemoTimeline[] = [
  listMeetingSteps,
  listFinanceSteps,
  listParkingSteps,
  listUpdateSteps,
  listMeetingYearSteps,
  listVaultSteps,
  listChatSteps,
  listWellnessSteps,
];
