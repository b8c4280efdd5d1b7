import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deriveId } from '../../sync/ids';
import { buildScheduleArgs, getItemTitle } from './agenda';
import { scheduleParkingItem } from './commands';
import { parkingTextSchema } from './tables';

const id = deriveId('item');
const meetingId = deriveId('meeting');

test('a long first line is shortened at a word boundary', () => {
  expect(getItemTitle('succession '.repeat(20))).toBe(`${'succession '.repeat(8).trim()}…`);
});

test('text beyond the title is kept in the instructions', () => {
  const text = 'Succession\nTwo internal candidates';

  expect(buildScheduleArgs({ id, text }, meetingId).agendaItem).toMatchObject({
    title: 'Succession',
    instructions: text,
  });
});

test('every valid item text gives valid agenda arguments', () => {
  const textArbitrary = fc
    .string({ unit: 'binary', maxLength: 1000, size: 'max' })
    .filter((text) => parkingTextSchema.safeParse(text).success);
  const property = fc.property(textArbitrary, (text) => {
    expect(scheduleParkingItem.args.safeParse(buildScheduleArgs({ id, text }, meetingId)).error).toBeUndefined();
  });
  fc.assert(property, { seed: 11 });
});
