import type { ServerFeature } from '../../server-feature';
import { closeWellnessDays } from './close-days';
import { readGroupTrends } from './group-trends';
import { createOpenScoreEffects } from './open-scores';

export const wellnessFeature: ServerFeature = {
  routes: [readGroupTrends],
  createEffects: createOpenScoreEffects,
  // Every time zone's midnight falls on a quarter hour.
  jobs: [{ name: 'close-wellness-days', schedule: '*/15 * * * *', run: closeWellnessDays }],
};
