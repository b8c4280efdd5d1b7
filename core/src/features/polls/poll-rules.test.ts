import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listBestOptionIndexes } from './poll-rules';
import { POLL_ANSWERS } from './tables';

const buildVotes = (answersByOption) =>
  answersByOption.flatMap((answers, optionIndex) => answers.map((answer) => ({ optionIndex, answer })));

test.each([
  [
    'attendance outranks preference',
    [
      ['yes', 'no'],
      ['if_need_be', 'if_need_be'],
    ],
    [1],
  ],
  [
    'yes votes break a tie',
    [
      ['yes', 'if_need_be'],
      ['yes', 'yes'],
    ],
    [1],
  ],
  ['a full tie keeps both options', [['yes'], ['yes']], [0, 1]],
  ['no option is best while nobody can attend', [['no'], []], []],
])('%s', (_, answersByOption, expectedIndexes) => {
  expect(listBestOptionIndexes(buildVotes(answersByOption))).toEqual(expectedIndexes);
});

test('no option suits more members than a best one', () => {
  const answersArbitrary = fc.array(fc.array(fc.constantFrom(...POLL_ANSWERS)));
  const property = fc.property(answersArbitrary, (answersByOption) => {
    const availableCounts = answersByOption.map((answers) => answers.filter((answer) => answer !== 'no').length);
    for (const index of listBestOptionIndexes(buildVotes(answersByOption))) {
      expect(availableCounts[index]).toBe(Math.max(...availableCounts));
    }
  });
  fc.assert(property, { seed: 9 });
});
