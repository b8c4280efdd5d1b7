import { expect, test } from 'vitest';
import { findUnsavedText } from './unsaved-text';

const createRevision = (baseRevisionId: string, revisionId: string, body: string) => ({
  meetingId: 'meeting',
  baseRevisionId,
  revisionId,
  body,
});

test('only the lines that the minutes lack are unsaved', () => {
  expect(findUnsavedText([createRevision('1', '2', 'Opening\n\nMine')], 'Opening\nTheirs')).toBe('Mine');
});

test('of consecutive autosaves, only the last counts', () => {
  const revisions = [createRevision('1', '2', 'Half a sen'), createRevision('2', '3', 'Half a sentence')];
  expect(findUnsavedText(revisions, '')).toBe('Half a sentence');
});

test('text from separate conflicts is all kept', () => {
  const revisions = [createRevision('1', '2', 'First'), createRevision('3', '4', 'Second')];
  expect(findUnsavedText(revisions, '')).toBe('First\nSecond');
});
