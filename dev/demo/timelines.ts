import { listMeetingSteps } from './meetings';
import type { DemoTimeline } from './timeline';

// prettier-ignore
export const demoTimelines: DemoTimeline[] = [
  listMeetingSteps,
];
