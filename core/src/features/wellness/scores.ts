import { zipObject } from 'es-toolkit/array/zipObject';
import * as z from '../../zod';

export const MIN_SCORE = 1;
export const MAX_SCORE = 10;

/** In the wheel's order, clockwise from the top. */
export const DIMENSIONS = ['business', 'family', 'health', 'emotional', 'relationships', 'energy'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

export const DIMENSION_LABELS: Record<Dimension, string> = {
  business: 'Business',
  family: 'Family',
  health: 'Health',
  emotional: 'Emotional',
  relationships: 'Relationships',
  energy: 'Energy',
};

/** One member's integer scores, or the group's averages. */
export type Scores = Record<Dimension, number>;

export function mapDimensions<Value>(
  getValue: (dimension: Dimension, index: number) => Value,
): Record<Dimension, Value> {
  return zipObject(DIMENSIONS, DIMENSIONS.map(getValue));
}

export const scoresSchema = z.object(mapDimensions(() => z.int().min(MIN_SCORE).max(MAX_SCORE)));

/** Returns the mean of the six dimensions with one decimal, such as "6.5". */
export function formatOverallScore(scores: Scores): string {
  return (DIMENSIONS.reduce((total, dimension) => total + scores[dimension], 0) / DIMENSIONS.length).toFixed(1);
}

/** Returns "Business 8, Family 7, …". */
export function describeScores(scores: Scores): string {
  return DIMENSIONS.map((dimension) => `${DIMENSION_LABELS[dimension]} ${scores[dimension]}`).join(', ');
}
