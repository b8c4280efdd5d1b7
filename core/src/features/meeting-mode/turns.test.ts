import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CONFIDENTIALITY_REMINDER } from '../meetings/templates/core-exercises';
import { planInsertedTurn, planItemTurn, planNextTurn, planOpeningTurn } from './turns';

const ROUND = { id: 'round', title: 'Updates', durationMinutes: 30, isRound: true };
const TALK = { id: 'talk', title: 'Deep dive', durationMinutes: 70, isRound: false };
const ITEMS = [ROUND, TALK];

const buildRoundTimer = (speakerIndex) => ({
  ...planItemTurn(ROUND, ['a', 'b', 'c']),
  speakerIndex,
  completedItemIds: [],
});

test('a round shares its time equally', () => {
  expect(planItemTurn(ROUND, ['a', 'b', 'c']).durationSeconds).toBe(600);
});

test('a confidentiality reminder at the top of the agenda becomes the opening', () => {
  expect(planOpeningTurn([{ ...CONFIDENTIALITY_REMINDER, id: 'reminder' }]).agendaItemId).toBe('reminder');
});

test('the opening consumes no other item', () => {
  expect(planOpeningTurn(ITEMS).agendaItemId).toBeNull();
});

test('everyone present speaks once in the first order, however later presses shuffle', () => {
  const property = fc.property(fc.uniqueArray(fc.uuid(), { minLength: 1, maxLength: 20 }), (presentIds) => {
    const speakerIds = [];
    let turn = planItemTurn(ROUND, presentIds);
    while (turn.agendaItemId === ROUND.id) {
      speakerIds.push(turn.speakerIds[turn.speakerIndex]);
      turn = planNextTurn({ ...turn, completedItemIds: [] }, ITEMS, [...presentIds].sort());
    }
    expect(speakerIds).toEqual(presentIds);
  });
  fc.assert(property, { seed: 9 });
});

test('a late arrival speaks last', () => {
  expect(planNextTurn(buildRoundTimer(0), ITEMS, ['d', 'a', 'b', 'c']).speakerIds).toEqual(['a', 'b', 'c', 'd']);
});

test('a member who is marked absent during a round is skipped', () => {
  expect(planNextTurn(buildRoundTimer(0), ITEMS, ['a', 'c'])).toMatchObject({
    speakerIds: ['a', 'c'],
    speakerIndex: 1,
  });
});

test('the next item follows the last speaker', () => {
  const turn = planNextTurn(buildRoundTimer(2), ITEMS, ['a', 'b', 'c']);
  expect(turn).toEqual({ agendaItemId: 'talk', speakerIds: [], speakerIndex: 0, durationSeconds: 4200 });
});

test('the next item follows a round that was removed from the agenda', () => {
  expect(planNextTurn(buildRoundTimer(0), [TALK], ['a', 'b', 'c']).agendaItemId).toBe('talk');
});

test('inserting the previous speaker undoes Next', () => {
  expect(planInsertedTurn(buildRoundTimer(1), ROUND, 'a')).toMatchObject({
    speakerIds: ['a', 'b', 'c'],
    speakerIndex: 0,
  });
});

test('inserting a later speaker skips nobody', () => {
  expect(planInsertedTurn(buildRoundTimer(1), ROUND, 'c')).toMatchObject({
    speakerIds: ['a', 'c', 'b'],
    speakerIndex: 1,
  });
});
