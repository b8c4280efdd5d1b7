import type { RockOutcome, RockReview, Section } from './content';
import type { DraftField } from './draft-fields';

export const SECTION_LABELS: Record<Section, string> = { business: 'Business', family: 'Family', personal: 'Personal' };

export const OUTCOME_LABELS: Record<RockOutcome, string> = { done: 'Done', carried: 'Carried on', dropped: 'Dropped' };

export const FIELD_LABELS = {
  rating: 'Rating',
  feelings: 'Feelings',
  peak: 'Peak',
  valley: 'Valley',
  significance: 'Why it matters',
  bigRocks: 'Big rocks',
  rock1: 'Big rock',
  rock2: 'Big rock',
  rock3: 'Big rock',
  rockReviews: 'Last month’s big rocks',
  topic: 'A topic for the forum',
} as const;

/** Returns "Hire a CFO (Carried on)". */
export function describeRockReview({ text, outcome }: RockReview): string {
  return `${text} (${OUTCOME_LABELS[outcome]})`;
}

/** Returns "Business · Peak". */
export function describeField(field: DraftField): string {
  if (field === 'topic') return FIELD_LABELS.topic;
  const [section, name] = field.split('.') as [Section, keyof typeof FIELD_LABELS];
  return `${SECTION_LABELS[section]} · ${FIELD_LABELS[name]}`;
}
