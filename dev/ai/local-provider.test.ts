import { expect, test } from 'vitest';
import { localAiProvider } from './local-provider';

const facts = ['My daughter is called Ada', 'My board meets on Mondays'];

test.each([
  ['um we closed the deal  , finally. i didnt sleep', 'We closed the deal, finally. I didn’t sleep.'],
  ['revenue grew 3.5% vs. plan, e.g. in iOS', 'Revenue grew 3.5% vs. plan, e.g. in iOS.'],
  ['first point\n\n\n\nsecond point?', 'First point.\n\nSecond point?'],
])('tidies %j', async (text, expectedText) => {
  expect(await localAiProvider.organizeUpdate({ topic: text })).toEqual({ topic: expectedText });
});

test('gives a big rock no final period', async () => {
  expect(await localAiProvider.organizeUpdate({ 'family.rock1': 'call mom' })).toEqual({ 'family.rock1': 'Call mom' });
});

test('recalls only the facts that a question is about', async () => {
  const { text } = await localAiProvider.replyToMessage({ message: 'What is my daughter’s name?', facts });

  expect(text).toBe('You told me:\n“My daughter is called Ada”');
});

test('recalls every fact on request', async () => {
  const { text } = await localAiProvider.replyToMessage({ message: 'What do you remember about me?', facts });

  expect(text).toBe('You told me:\n“My daughter is called Ada”\n“My board meets on Mondays”');
});
