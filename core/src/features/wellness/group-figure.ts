import { difference } from 'es-toolkit/array/difference';
import { meanBy } from 'es-toolkit/math/meanBy';
import { mapDimensions, type Scores } from './scores';

const MIN_NEW_MEMBER_COUNT = 3;

export interface GroupFigure {
  averages: Scores;
  /** Everyone included in this or an earlier figure of the day. Deleting a check-in does not remove a member. */
  countedMemberIds: string[];
}

/** Finer fractions reveal the divisor: averages that all end in .0, .3 or .7 come from three or six members. */
function roundToHalf(value: number): number {
  return Math.round(value * 2) / 2;
}

/**
 * Returns a day's next figure, or `undefined` unless `scoresByMemberId` has three members outside `countedMemberIds`.
 * Each figure so adds three unknowns, and no combination of figures isolates fewer than three members.
 */
export function computeNextFigure(
  countedMemberIds: readonly string[],
  scoresByMemberId: ReadonlyMap<string, Scores>,
): GroupFigure | undefined {
  const newMemberIds = difference([...scoresByMemberId.keys()], countedMemberIds);
  if (newMemberIds.length < MIN_NEW_MEMBER_COUNT) return undefined;
  const allScores = [...scoresByMemberId.values()];
  return {
    averages: mapDimensions((dimension) => roundToHalf(meanBy(allScores, (scores) => scores[dimension]))),
    countedMemberIds: [...countedMemberIds, ...newMemberIds],
  };
}
