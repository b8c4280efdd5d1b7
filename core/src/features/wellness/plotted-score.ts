import type { Dimension, Scores } from './scores';

/** About the thickness of a line. Six tied scores stay within a quarter point, so each still reads as its value. */
const TIE_SPACING = 0.095;

/** Returns the height at which to draw `dimension`. Equal scores are drawn side by side, so that no line hides another. */
export function getPlottedScore(scores: Scores, dimension: Dimension, plottedDimensions: readonly Dimension[]): number {
  const tiedDimensions = plottedDimensions.filter((other) => scores[other] === scores[dimension]);
  return scores[dimension] + ((tiedDimensions.length - 1) / 2 - tiedDimensions.indexOf(dimension)) * TIE_SPACING;
}
