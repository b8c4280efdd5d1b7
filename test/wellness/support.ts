import { saveCheckIn } from '@forum/core/features/wellness/check-ins';
import { groupTrendsRoute } from '@forum/core/features/wellness/routes';
import { mapDimensions } from '@forum/core/features/wellness/scores';
import type { TestMember } from '../support/forum';

/** Returns `score` for every dimension. */
export function createScores(score: number) {
  return mapDimensions(() => score);
}

/** Saves a check-in with `score` for every dimension, and waits until the server has it. */
export async function submitCheckIn({ sync }: TestMember, date: string, score: number, note = '') {
  await saveCheckIn(sync, { date, scores: createScores(score), note });
  await sync.waitUntilSynced();
}

/** Returns the figure that Group trends shows for `date`, if any. */
export async function readGroupAverages({ client }: TestMember, date: string) {
  const { days } = await client.api.call(groupTrendsRoute, { query: { endDate: date } });
  return days.find((day) => day.date === date)?.averages;
}

/** Returns a time zone where it is now between 12:00 and 13:00, so that its date does not change during a test. */
export function getMiddayTimeZone() {
  // The sign in an Etc/GMT name is the opposite of the zone's UTC offset.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
