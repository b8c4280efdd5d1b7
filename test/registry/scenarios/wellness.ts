import { saveCheckIn } from '@forum/core/features/wellness/check-ins';
import { deleteCheckIn } from '@forum/core/features/wellness/commands';
import { getPlainDate } from '@forum/core/time/plain-date';
import { createScores, readGroupAverages } from '../../wellness/support';
import { markText, type Scenario } from '../support/scenario';

export const scenario: Scenario = {
  async run({ server, members }) {
    const date = getPlainDate(server.clock.now(), 'UTC');
    for (const { sync } of members) {
      await saveCheckIn(sync, { date, scores: createScores(7), note: markText('Slept well') });
      await sync.waitUntilSynced();
    }
    await readGroupAverages(members[0], date);
    await members[1].sync.execute(deleteCheckIn, { date });
  },
};
