import { listAssistantSteps } from './assistant';
import { listChatSteps } from './chat';
import { listConstitutionSteps } from './constitution';
import { listDeepDiveSteps } from './deep-dives';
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
  listDeepDiveSteps,
  listConstitutionSteps,
  listUpdateSteps,
  listMeetingYearSteps,
  listVaultSteps,
  listAssistantSteps,
  listChatSteps,
  listWellnessSteps,
];
