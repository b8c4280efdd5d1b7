import { expect, test } from 'vitest';
import { suggestPartyIds } from './match-people';

const PARTIES = ['José Núñez', 'Mary Cole', 'Mary Diaz', 'Ben'].map((name) => ({ id: name, type: 'member', name }));

test.each([
  ['jose nunez', 'José Núñez'],
  ['José', 'José Núñez'],
  ['Mary D.', 'Mary Diaz'],
  ['Ben Brook (removed)', 'Ben'],
  ['Mary', undefined],
  ['Benedict', undefined],
])('matches %s to %s', (person, expectedId) => {
  expect(suggestPartyIds([person], PARTIES)).toEqual([expectedId]);
});

test('suggests nobody when two people fit one member', () => {
  expect(suggestPartyIds(['Ben Brook', 'Ben Stone'], PARTIES)).toEqual([undefined, undefined]);
});
