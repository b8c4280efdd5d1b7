import { scheduleSeries } from '@forum/core/features/meetings/series/commands';
import { expect, test } from 'vitest';
import { createForum } from './support/forum-fixture';
import { buildMeeting, getLineup } from './support/meeting-builders';

const SCRIBE_INDEX = 2;

test('in a series of twelve, each of four members is scribe three times', async () => {
  const [a] = await createForum();
  const meetings = Array.from({ length: 12 }, (_, index) => buildMeeting(a, 28 * (index + 1)));
  await a.sync.execute(scheduleSeries, { meetings });
  const scribeNames = [];
  for (const { id } of meetings) scribeNames.push((await getLineup(a, id))[SCRIBE_INDEX]);
  expect(scribeNames.sort().join('')).toBe('AAABBBCCCDDD');
});
