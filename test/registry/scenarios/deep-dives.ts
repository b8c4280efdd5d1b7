import {
  deleteDeepDive,
  moveDeepDive,
  setConfidentiality,
  withdrawAsCoach,
} from '@forum/core/features/deep-dives/commands';
import { buildPlacementArgs } from '@forum/core/features/deep-dives/planning';
import { shareSheetWithCoach } from '@forum/core/features/deep-dives/sheet';
import { deleteNote } from '@forum/core/features/deep-dives/sheet-commands';
import { addNote, createDeepDive } from '../../deep-dives/support';
import { createMeeting } from '../../meetings/support/meeting-builders';
import { markText, type Scenario } from '../support/scenario';

export const scenario: Scenario = {
  async run({ members: [, presenter, coach] }) {
    const { sync } = presenter;
    const deepDive = await createDeepDive(presenter, { topic: markText('Succession') });
    const { id } = deepDive;
    await addNote(presenter, deepDive, markText('Before there is a coach'));
    await shareSheetWithCoach(sync, id, coach.memberId);
    await sync.execute(setConfidentiality, { id, confidentiality: 'meeting' });
    const laterMeeting = await createMeeting(presenter, 30);
    await sync.execute(moveDeepDive, { id, ...(await buildPlacementArgs(sync, deepDive, laterMeeting.id)) });
    await coach.sync.execute(deleteNote, await addNote(coach, deepDive, markText('By the coach')));
    await coach.sync.execute(withdrawAsCoach, { id });
    await sync.execute(deleteDeepDive, { id: (await createDeepDive(presenter)).id });
  },
};
