import type { Scores } from '@forum/core/features/wellness/scores';

/** One day of a chart or list. */
export interface DayScores {
  date: string;
  /** `undefined` for a missing or hidden day. */
  scores: Scores | undefined;
  note?: string;
  pending?: boolean;
}
