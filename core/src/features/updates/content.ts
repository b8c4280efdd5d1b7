import * as z from '../../zod';

export const SECTIONS = ['business', 'family', 'personal'] as const;
export type Section = (typeof SECTIONS)[number];

export const ROCK_OUTCOMES = ['done', 'carried', 'dropped'] as const;
export type RockOutcome = (typeof ROCK_OUTCOMES)[number];

export const MIN_RATING = 1;
export const MAX_RATING = 10;
export const MAX_TEXT_LENGTH = 5000;
export const MAX_ROCK_LENGTH = 300;
export const MAX_ROCK_COUNT = 3;
export const MAX_FEELING_COUNT = 5;

export function mapSections<Value>(getValue: (section: Section) => Value): Record<Section, Value> {
  return { business: getValue('business'), family: getValue('family'), personal: getValue('personal') };
}

const textSchema = z.string().max(MAX_TEXT_LENGTH, 'Use at most 5,000 characters.');
const rockSchema = z.string().max(MAX_ROCK_LENGTH, `Use at most ${MAX_ROCK_LENGTH} characters.`);

/** `null` until the member sets it, so that no default is shared as their rating. */
export const ratingSchema = z.int().min(MIN_RATING).max(MAX_RATING).nullable();
export const feelingsSchema = z.array(z.string().max(40)).max(MAX_FEELING_COUNT);

/** What became of the previous month's big rocks. Each holds a copy of the rock's text. */
export const rockReviewsSchema = z
  .array(z.object({ text: rockSchema, outcome: z.enum(ROCK_OUTCOMES) }))
  .max(MAX_ROCK_COUNT);

const sectionSchema = z.object({
  rating: ratingSchema,
  feelings: feelingsSchema,
  peak: textSchema,
  valley: textSchema,
  /** "Why it matters". */
  significance: textSchema,
  bigRocks: z.array(rockSchema).max(MAX_ROCK_COUNT),
  rockReviews: rockReviewsSchema,
});

export const updateContentSchema = z.object({
  sections: z.object(mapSections(() => sectionSchema)),
  /** Something that the member would like to explore with the forum. */
  topic: textSchema,
});

export type UpdateContent = z.output<typeof updateContentSchema>;
export type SectionContent = z.output<typeof sectionSchema>;
export type RockReview = SectionContent['rockReviews'][number];

export function listSectionTexts({ peak, valley, significance, bigRocks }: SectionContent): string[] {
  return [peak, valley, significance, ...bigRocks].filter((text) => text !== '');
}

/** Returns the non-empty texts that the member typed, in reading order. */
export function listUpdateTexts({ sections, topic }: UpdateContent): string[] {
  return [...SECTIONS.flatMap((section) => listSectionTexts(sections[section])), topic].filter((text) => text !== '');
}

export function isSectionEmpty(content: SectionContent): boolean {
  const entryCount = listSectionTexts(content).length + content.feelings.length + content.rockReviews.length;
  return content.rating === null && entryCount === 0;
}

export function isUpdateEmpty({ sections, topic }: UpdateContent): boolean {
  return topic === '' && SECTIONS.every((section) => isSectionEmpty(sections[section]));
}
