import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findActions } from '../../../index';

const MEMBERS = [
  { id: 'b', name: 'B' },
  { id: 'cole', name: 'Mary Ann Cole' },
  { id: 'diaz', name: 'Mary Diaz' },
  { id: 'jose', name: 'José Núñez' },
  { id: 'anne', name: 'Anne' },
  { id: 'obrien', name: "Anne-Marie O'Brien" },
  { id: 'wang', name: '王伟' },
];
const PROPERTY_OPTIONS = { seed: 20270108 };

describe('action lines', () => {
  test('an action has its text and its owner', () => {
    expect(findActions('Action: send deck @B', MEMBERS)).toEqual([{ text: 'send deck', ownerId: 'b' }]);
  });

  test('numbered, dashed and bulleted lines are three actions', () => {
    const actions = findActions('1. [ ] call bank\r\n-  [ ] send deck\n• action: pay venue', MEMBERS);
    expect(actions.map(({ text }) => text)).toEqual(['call bank', 'send deck', 'pay venue']);
  });

  test.each(['\t ACTION:', 'Action :', 'Action item:', '[]', '* [ ] Action:', '(2) action:', 'b) [ ]', '3.1 Action:'])(
    '%j starts an action',
    (prefix) => {
      expect(findActions(`${prefix} call bank`, MEMBERS)).toEqual([{ text: 'call bank', ownerId: null }]);
    },
  );

  test.each(['We took action: none', 'Reaction: calm', 'Actions were reviewed', '[x] paid', 'Action:', '[ ] @B'])(
    '%j is not an action',
    (line) => {
      expect(findActions(line, MEMBERS)).toEqual([]);
    },
  );

  test.each([
    ['@B: send deck', 'send deck'],
    ['send deck – @B', 'send deck'],
    ['send deck (@B)', 'send deck'],
    ['book room @Mary Ann Cole.', 'book room'],
    ['ask @B for the deck', 'ask @B for the deck'],
    ['send deck (with @B)', 'send deck (with @B)'],
    ['@B’s deck to be sent', '@B’s deck to be sent'],
  ])('the text of %j is %j', (content, expectedText) => {
    expect(findActions(`Action: ${content}`, MEMBERS)[0]?.text).toBe(expectedText);
  });
});

describe('owners', () => {
  test.each([
    ['@Mary Ann Cole.', 'cole'],
    ['@mary  ann', 'cole'],
    ['@Mary Cole', 'cole'],
    ['@Mary D.', 'diaz'],
    ['@MaryDiaz', 'diaz'],
    ['@Diaz', 'diaz'],
    ['@José', 'jose'],
    ['@jose', 'jose'],
    ['@Jose\u0301', 'jose'],
    ['@José’s team', 'jose'],
    ['@Anne', 'anne'],
    ['@Anne-Marie', 'obrien'],
    ['@O’Brien', 'obrien'],
    ['@王伟', 'wang'],
    ['@José and @B', 'jose'],
    ['via desk@b.example @José', 'jose'],
  ])('%j belongs to %s', (mention, expectedOwnerId) => {
    expect(findActions(`Action: book room ${mention}`, MEMBERS)[0]?.ownerId).toBe(expectedOwnerId);
  });

  test('a mention that fits two members is unclear', () => {
    expect(findActions('Action: book room @Mary', MEMBERS)).toMatchObject([
      { ownerId: null, unclearMention: { text: '@Mary', candidateIds: ['cole', 'diaz'] } },
    ]);
  });

  test('a first mention that fits nobody is unclear, whatever follows it', () => {
    expect(findActions('Action: book room @Bob with @José', MEMBERS)).toMatchObject([
      { ownerId: null, unclearMention: { text: '@Bob', candidateIds: [] } },
    ]);
  });

  test('a full name shared by two members is unclear', () => {
    const members = [...MEMBERS, { id: 'other', name: 'mary diaz' }];
    expect(findActions('Action: book room @Mary Diaz', members)[0]?.ownerId).toBeNull();
  });

  test('any member is found by their full name', () => {
    const names = fc.stringMatching(/^[A-Za-zÀ-ÖØ-öø-ÿ][A-Za-zÀ-ÖØ-öø-ÿ0-9 .'()-]{0,40}$/).map((name) => name.trim());
    const property = fc.property(names, (name) => {
      expect(findActions(`[ ] call bank @${name}`, [{ id: 'owner', name }])).toEqual([
        { text: 'call bank', ownerId: 'owner' },
      ]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
