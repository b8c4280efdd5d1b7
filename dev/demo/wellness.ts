import { saveCheckIn } from '@forum/core/features/wellness/check-ins';
import { mapDimensions, MAX_SCORE, MIN_SCORE, type Scores } from '@forum/core/features/wellness/scores';
import { clamp, range } from 'es-toolkit/math';
import { getDemoInstant, type DemoForum, type DemoStep } from './timeline';

const BASELINE: Scores = { business: 7.2, family: 7, health: 5.6, emotional: 6.2, relationships: 8, energy: 5 };

/** How many days ago each member began checking in, in joining order. */
const HISTORY_DAY_COUNTS = [75, 34, 34, 30, 21, 14, 10, 7];

/** Nora's notes, by their age in days. */
const NOTES: Record<number, string> = {
  1: 'Short on sleep, but clear on the week.',
  3: 'Long walk before the office. I should do that more often.',
  9: 'Told the leadership team about the CFO. Better than I feared.',
  16: 'Missed the school concert for a call that could have waited.',
  27: 'First weekend in months without opening the laptop.',
  44: 'Board pack is out. Running on coffee.',
};

/** Two slow waves per dimension, out of phase between members. */
function computeScores(memberIndex: number, ageDays: number): Scores {
  return mapDimensions((dimension, index) => {
    const trend = 1.3 * Math.sin(ageDays / 7 + index * 1.1 + memberIndex * 0.4);
    const variation = 0.7 * Math.sin(ageDays * 0.9 + index * 2.3 + memberIndex * 1.7);
    return clamp(Math.round(BASELINE[dimension] + trend + variation), MIN_SCORE, MAX_SCORE);
  });
}

/** Each member skips every eleventh day. Nora's is today, so that her Home prompts her. */
export function listWellnessSteps({ members, today }: DemoForum): DemoStep[] {
  return Object.values(members).flatMap((actor, memberIndex) =>
    range(HISTORY_DAY_COUNTS[memberIndex] ?? 0)
      .filter((ageDays) => (ageDays + memberIndex * 3) % 11 !== 0)
      .map((ageDays): DemoStep => {
        const date = today.subtract({ days: ageDays });
        const note = actor === members.nora ? (NOTES[ageDays] ?? '') : '';
        const checkIn = { date: date.toString(), scores: computeScores(memberIndex, ageDays), note };
        return { at: getDemoInstant(date, `07:1${memberIndex}`), actor, run: (sync) => saveCheckIn(sync, checkIn) };
      }),
  );
}
