import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { intentSchema, MAX_MESSAGE_LENGTH } from './intent';
import { parseIntent } from './parse-intent';

const QUERIES = [
  ['What’s my next meeting?', 'show-next-meeting'],
  ["what's my next meeting", 'show-next-meeting'],
  ['whats my next meeting', 'show-next-meeting'],
  ['When is our next forum meeting?', 'show-next-meeting'],
  ['tell me when my next meeting is', 'show-next-meeting'],
  ['start check-in', 'start-check-in'],
  ['Start my daily check in.', 'start-check-in'],
  ['checkin', 'start-check-in'],
  ['What are my action items?', 'list-action-items'],
  ['do I have any open action items', 'list-action-items'],
  ['what do I owe', 'show-balance'],
  ['How much do I owe?', 'show-balance'],
  ['what’s my balance', 'show-balance'],
];

describe('questions', () => {
  test.each(QUERIES)('%s', (message, type) => {
    expect(parseIntent(message)).toEqual({ type });
  });

  test('case, spacing and politeness do not change the intent', () => {
    const opening = fc.constantFrom('', 'please ', 'Hey assistant, ', 'Could you please ', 'ok  ', ' I’d like to ');
    const closing = fc.constantFrom('', ' please', ', thanks!', '. Thank you.', '??', ' \n');
    fc.assert(
      fc.property(fc.constantFrom(...QUERIES), opening, closing, fc.boolean(), ([text, type], start, end, isUpper) => {
        const message = start + text + end;
        expect(parseIntent(isUpper ? message.toUpperCase() : message)).toEqual({ type });
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('parking-lot items', () => {
  test.each([
    ['add parking lot item succession plan', 'Succession plan', false, false],
    ['Add parking-lot item: Replace the CFO, urgent and important.', 'Replace the CFO', true, true],
    ['add parking lot item replace the CFO urgent important', 'Replace the CFO', true, true],
    ['add parking lot item urgent and important replace the CFO', 'Replace the CFO', true, true],
    ['add parking lot item, urgent: bank covenant', 'Bank covenant', true, false],
    ['Could you add an urgent parking lot item about the bank covenant?', 'The bank covenant', true, false],
    ['please add a parking lot item retreat venue it’s important thanks', 'Retreat venue', false, true],
    ['add parking lot item: pricing. Mark it as urgent', 'Pricing', true, false],
    ['add parking lot item pricing (important but not urgent)', 'Pricing', false, true],
    ['add parking lot item pricing - not urgent or important', 'Pricing', false, false],
    ['add parking lot item pricing, neither urgent nor important', 'Pricing', false, false],
    ['add a non-urgent, important parking lot item: pricing', 'Pricing', false, true],
    ['add succession plan to the parking lot as urgent', 'Succession plan', true, false],
    ['Add to the parking lot: Should we sell?', 'Should we sell?', false, false],
    ['add parking lot item call an important client', 'Call an important client', false, false],
    ['add parking lot item urgent care clinic deal', 'Urgent care clinic deal', true, false],
    ['add parking lot item the CFO search is urgent', 'The CFO search is urgent', true, false],
    ['add parking lot item the lease isn’t urgent', 'The lease isn’t urgent', false, false],
    ['add parking lot item: iPad rollout, Café "Süd", 晚餐', 'iPad rollout, Café "Süd", 晚餐', false, false],
    ['add parking lot item: -5% margin', '-5% margin', false, false],
    ['add parking lot item…', '', false, false],
  ])('%s', (message, text, isUrgent, isImportant) => {
    expect(parseIntent(message)).toEqual({ type: 'add-parking-item', text, isUrgent, isImportant });
  });
});

describe('facts', () => {
  test.each([
    ['Remember that my daughter is called Ada.', 'My daughter is called Ada'],
    ['can you remember that I fly on Friday?', 'I fly on Friday'],
    ['remember my board meets on Mondays please', 'My board meets on Mondays'],
    ['REMEMBER: no calls before 9', 'No calls before 9'],
    ['Remember that Dad is hard to please', 'Dad is hard to please'],
    ['Remember that I should add pricing to the parking lot', 'I should add pricing to the parking lot'],
    ['Remember that', ''],
  ])('%s', (message, fact) => {
    expect(parseIntent(message)).toEqual({ type: 'remember', fact });
  });
});

test.each([
  '',
  'Hello',
  'How should I prepare for my next meeting?',
  'What do I owe my co-founder after ten years?',
  'Don’t add this to the parking lot',
  'Should I add pricing to the parking lot?',
  'Do you remember that trip?',
  'Can you remember my daughter’s name',
  'remember when my board meets',
])('"%s" is not a command', (message) => {
  expect(parseIntent(message)).toBeNull();
});

test('any text after a command gives a valid intent', () => {
  const command = fc.constantFrom('add parking lot item: ', 'remember that ');
  const text = fc.string({ unit: 'grapheme', maxLength: MAX_MESSAGE_LENGTH / 10 });
  fc.assert(
    fc.property(command, text, (prefix, suffix) => intentSchema.safeParse(parseIntent(prefix + suffix)).success),
    { seed: 7 },
  );
});
