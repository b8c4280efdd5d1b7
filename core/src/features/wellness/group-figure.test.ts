import { range } from 'es-toolkit/math';
import { expect, test } from 'vitest';
import { computeNextFigure } from './group-figure';
import { mapDimensions } from './scores';

/** Member ids are "0", "1" and so on. */
function indexScores(scores) {
  return new Map(scores.map((score, index) => [String(index), mapDimensions(() => score)]));
}

test('two members give no figure', () => {
  expect(computeNextFigure([], indexScores([7, 7]))).toBeUndefined();
});

test('three members give the average of each dimension', () => {
  const scoresByMemberId = new Map([
    ['a', { business: 8, family: 1, health: 5, emotional: 10, relationships: 2, energy: 4 }],
    ['b', { business: 7, family: 1, health: 5, emotional: 10, relationships: 9, energy: 4 }],
    ['c', { business: 6, family: 1, health: 6, emotional: 10, relationships: 4, energy: 6 }],
  ]);

  expect(computeNextFigure([], scoresByMemberId)).toEqual({
    averages: { business: 7, family: 1, health: 5.5, emotional: 10, relationships: 5, energy: 4.5 },
    countedMemberIds: ['a', 'b', 'c'],
  });
});

test('two uncounted members do not replace a figure', () => {
  expect(computeNextFigure(['0', '1', '2'], indexScores([7, 7, 7, 2, 2]))).toBeUndefined();
});

test('a counted member whose scores were deleted stays counted', () => {
  const figure = computeNextFigure(['deleted', '0', '1'], indexScores([7, 7, 2, 2, 2]));

  expect(figure.countedMemberIds).toEqual(['deleted', '0', '1', '2', '3', '4']);
});

test.each(range(3, 21))('%i members can produce the same averages as any other count', (memberCount) => {
  const averages = range(memberCount, memberCount * 10 + 1).map((total) => {
    const scores = range(memberCount).map((index) => Math.floor((total + index) / memberCount));
    return computeNextFigure([], indexScores(scores)).averages.energy;
  });

  expect([...new Set(averages)]).toEqual(range(2, 21).map((halfPoints) => halfPoints / 2));
});
