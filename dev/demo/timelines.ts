import { listMeetingSteps } from './meetings';
import type { DemoTimeline } from './timeline';
import { listWellnessSteps } from './wellness';

// prettier-ignore
export const demoTimelines: DemoTimeline[] = [
  listMeetingSteps,
  listWellnessSteps,
];
