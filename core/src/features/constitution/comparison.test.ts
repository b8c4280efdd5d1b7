import { expect, test } from 'vitest';
import { getArticleStatus, listRemovedArticles } from './comparison';

const ATTENDANCE = { title: 'Attendance', body: 'We come.' };
const PHONES = { title: 'Phones', body: 'They stay outside.' };

test.each([
  [ATTENDANCE, 'unchanged'],
  [{ ...ATTENDANCE, body: 'We come on time.' }, 'changed'],
  [{ ...ATTENDANCE, title: 'Presence' }, 'changed'],
  [PHONES, 'new'],
])('%j is %s', (article, expectedStatus) => {
  expect(getArticleStatus(article, [ATTENDANCE])).toBe(expectedStatus);
});

test('an omitted article counts as removed, and a renamed one does not', () => {
  expect(listRemovedArticles([{ ...ATTENDANCE, title: 'Presence' }], [ATTENDANCE, PHONES])).toEqual([PHONES]);
});
