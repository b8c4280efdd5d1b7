import { expect, test } from 'vitest';
import { listMentionCompletions } from './mention-completion';

const MEMBERS = [
  { id: 'cole', name: 'Mary Ann Cole' },
  { id: 'diaz', name: 'Mary Diaz' },
  { id: 'jose', name: 'José Núñez' },
];

/** `|` in `textWithCaret` marks the caret. */
function listCompletions(textWithCaret: string) {
  return listMentionCompletions(textWithCaret.replace('|', ''), textWithCaret.indexOf('|'), MEMBERS);
}

test.each([
  ['call @|', ['cole', 'diaz', 'jose']],
  ['call @ma|', ['cole', 'diaz']],
  ['call @Mary D|', ['diaz']],
  ['call @nun|', ['jose']],
  ['call @Mary Diaz|', []],
  ['call @jose|', []],
  ['call @Ma|ry Diaz', []],
  ['call @jose n|', ['jose']],
  ['call @Mary about it|', []],
  ['desk@|', []],
  ['meet @ |', []],
  ['@\n|', []],
])('%j offers %j', (textWithCaret, expectedIds) => {
  expect(listCompletions(textWithCaret).map(({ member }) => member.id)).toEqual(expectedIds);
});

test('a completion replaces the word under the caret and keeps the rest', () => {
  expect(listCompletions('ask @jo|x today')).toMatchObject([{ text: 'ask @José Núñez today', caretIndex: 16 }]);
});
