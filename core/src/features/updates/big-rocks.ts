import { union } from 'es-toolkit/array/union';
import type { RockOutcome, RockReview, Section } from './content';
import { listRockFields, type DraftValues, type RockField } from './draft-fields';

export interface ReviewedRock {
  text: string;
  /** `null` until the member marks the rock. */
  outcome: RockOutcome | null;
}

/** Pairs each of `rocks` with its outcome in `reviews`, which belong to the following month. */
export function attachOutcomes(rocks: readonly string[], reviews: readonly RockReview[] = []): ReviewedRock[] {
  return rocks.map((text) => ({ text, outcome: reviews.find((review) => review.text === text)?.outcome ?? null }));
}

/** Also lists a reviewed rock that has since left `previousRocks`, so that nothing is shared without being shown. */
export function listRocksToReview(previousRocks: readonly string[], reviews: readonly RockReview[]): ReviewedRock[] {
  const reviewedRocks = reviews.map(({ text }) => text);
  return attachOutcomes(union(previousRocks, reviewedRocks), reviews);
}

/** Returns the field for a new big rock: the one after the last in use, else any empty one. */
export function findFreeRockField(values: DraftValues, section: Section): RockField | undefined {
  const fields = listRockFields(section);
  const isUsed = fields.map((field) => values[field].trim() !== '');
  return fields[isUsed.lastIndexOf(true) + 1] ?? fields[isUsed.indexOf(false)];
}

/**
 * Returns the edits that give one of `previousRocks` an outcome. Carrying it on copies it into this month's big rocks,
 * and undoing that removes the copy. Returns `undefined` if there is no room for the copy.
 */
export function reviewRock(
  values: DraftValues,
  section: Section,
  previousRocks: readonly string[],
  { text, outcome }: ReviewedRock,
): Partial<DraftValues> | undefined {
  const reviewsField = `${section}.rockReviews` as const;
  const otherReviews = values[reviewsField].filter(
    (other) => other.text !== text && previousRocks.includes(other.text),
  );
  const edits = { [reviewsField]: outcome ? [...otherReviews, { text, outcome }] : otherReviews };
  const copyField = listRockFields(section).find((field) => values[field].trim() === text);

  if (outcome === 'carried') {
    const field = copyField ?? findFreeRockField(values, section);
    return field && { ...edits, [field]: text };
  }
  const wasCarried = values[reviewsField].some((review) => review.text === text && review.outcome === 'carried');
  return wasCarried && copyField ? { ...edits, [copyField]: '' } : edits;
}
