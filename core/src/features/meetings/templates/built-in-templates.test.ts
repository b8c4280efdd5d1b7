import { sumBy } from 'es-toolkit/math';
import { expect, test } from 'vitest';
import { BUILT_IN_TEMPLATE_CATEGORIES } from './built-in-templates';
import { STANDARD_AGENDA } from './core-exercises';
import { exerciseTemplates } from './tables';

const exercises = BUILT_IN_TEMPLATE_CATEGORIES.flatMap((category) => category.exercises);

test('there are at least 20 templates with distinct titles', () => {
  expect(new Set(exercises.map(({ title }) => title)).size).toBe(exercises.length);
  expect(exercises.length).toBeGreaterThanOrEqual(20);
});

test('every template passes the validation of a stored exercise', () => {
  const schema = exerciseTemplates.args.omit({ id: true, authorId: true });
  expect(exercises.filter((exercise) => !schema.safeParse(exercise).success)).toEqual([]);
});

test('the standard agenda lasts four hours', () => {
  expect(sumBy(STANDARD_AGENDA, ({ durationMinutes }) => durationMinutes)).toBe(240);
});
