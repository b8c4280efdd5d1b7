import { expect, test } from 'vitest';
import { suggestMatches } from './match-people';

const PARTIES = ['José Núñez', 'Mary Cole', 'Mary Diaz', 'Ben'].map((name) => ({ id: name, type: 'member', name }));

test.each([
  ['jose nunez', 'José Núñez'],
  ['José', 'José Núñez'],
  ['Mary D.', 'Mary Diaz'],
  ['Ben Brook (removed)', 'Ben'],
  ['Dee (removed)', null],
  ['Mary', ''],
  ['Benedict', ''],
])('matches %s to %j', (person, expectedId) => {
  expect(suggestMatches([person], PARTIES)).toEqual([expectedId]);
});

test('suggests nobody when two people fit one member', () => {
  expect(suggestMatches(['Ben Brook', 'Ben Stone'], PARTIES)).toEqual(['', '']);
});
