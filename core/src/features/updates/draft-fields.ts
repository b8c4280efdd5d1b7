import * as z from '../../zod';
import {
  feelingsSchema,
  mapSections,
  MAX_ROCK_LENGTH,
  MAX_TEXT_LENGTH,
  ratingSchema,
  rockReviewsSchema,
  SECTIONS,
  type RockReview,
  type Section,
  type UpdateContent,
} from './content';

// A draft is a flat record of fields. Each field syncs separately, so edits to different fields never conflict.

const ROCK_NAMES = ['rock1', 'rock2', 'rock3'] as const;
const TEXT_NAMES = ['peak', 'valley', 'significance', ...ROCK_NAMES] as const;

/** Above the limits of a shared update, so that an over-long paste is saved while the member shortens it. */
const MAX_DRAFT_TEXT_LENGTH = 50_000;

export type RockField = `${Section}.${(typeof ROCK_NAMES)[number]}`;
export type TextField = `${Section}.${(typeof TEXT_NAMES)[number]}` | 'topic';

export type DraftValues = Record<TextField, string> &
  Record<`${Section}.rating`, number | null> &
  Record<`${Section}.feelings`, string[]> &
  Record<`${Section}.rockReviews`, RockReview[]>;

export type DraftField = keyof DraftValues;

function listFields<const Name extends string>(names: readonly Name[]): `${Section}.${Name}`[] {
  return SECTIONS.flatMap((section) => names.map((name) => `${section}.${name}` as const));
}

export const TEXT_FIELDS: readonly TextField[] = [...listFields(TEXT_NAMES), 'topic'];

export function listRockFields(section: Section): RockField[] {
  return ROCK_NAMES.map((name) => `${section}.${name}` as const);
}

export const fieldEntrySchema = z.discriminatedUnion('field', [
  z.object({ field: z.enum(TEXT_FIELDS), value: z.string().max(MAX_DRAFT_TEXT_LENGTH, 'This is too long to save.') }),
  z.object({ field: z.enum(listFields(['rating'])), value: ratingSchema }),
  z.object({ field: z.enum(listFields(['feelings'])), value: feelingsSchema }),
  z.object({ field: z.enum(listFields(['rockReviews'])), value: rockReviewsSchema }),
]);

export type FieldEntry = z.output<typeof fieldEntrySchema>;

export function listFieldEntries(values: Partial<DraftValues>): FieldEntry[] {
  return Object.entries(values).map(([field, value]) => ({ field, value }) as FieldEntry);
}

/** Trims each text and leaves out empty big rocks. */
export function toUpdateContent(values: DraftValues): UpdateContent {
  const sections = mapSections((section) => ({
    rating: values[`${section}.rating`],
    feelings: values[`${section}.feelings`],
    peak: values[`${section}.peak`].trim(),
    valley: values[`${section}.valley`].trim(),
    significance: values[`${section}.significance`].trim(),
    bigRocks: listRockFields(section)
      .map((field) => values[field].trim())
      .filter((text) => text !== ''),
    rockReviews: values[`${section}.rockReviews`],
  }));
  return { sections, topic: values.topic.trim() };
}

export function toDraftValues({ sections, topic }: UpdateContent): DraftValues {
  const values: Record<string, unknown> = { topic };
  for (const section of SECTIONS) {
    const { bigRocks, ...otherValues } = sections[section];
    for (const [name, value] of Object.entries(otherValues)) values[`${section}.${name}`] = value;
    for (const [index, field] of listRockFields(section).entries()) values[field] = bigRocks[index] ?? '';
  }
  return values as DraftValues;
}

export const EMPTY_DRAFT = toDraftValues({
  sections: mapSections(() => ({
    rating: null,
    feelings: [],
    peak: '',
    valley: '',
    significance: '',
    bigRocks: [],
    rockReviews: [],
  })),
  topic: '',
});

/** Returns the most characters that `field` can hold in a shared update. */
function getTextLimit(field: TextField): number {
  return ROCK_NAMES.some((name) => field.endsWith(name)) ? MAX_ROCK_LENGTH : MAX_TEXT_LENGTH;
}

/** Returns how many characters of `field` must go before the update can be shared. */
export function countExcessCharacters(values: DraftValues, field: TextField): number {
  return Math.max(0, values[field].trim().length - getTextLimit(field));
}
