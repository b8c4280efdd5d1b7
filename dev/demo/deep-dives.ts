import { getDeepDiveId, planDeepDive } from '@forum/core/features/deep-dives/commands';
import { buildPlacementArgs } from '@forum/core/features/deep-dives/planning';
import { writeNote } from '@forum/core/features/deep-dives/sheet';
import type { DeepDive, SheetSection } from '@forum/core/features/deep-dives/tables';
import { agendaItems } from '@forum/core/features/meetings/agenda/tables';
import { addParkingItem } from '@forum/core/features/parking-lot/commands';
import { deriveId } from '@forum/core/sync/ids';
import { getDemoMeeting } from './meetings';
import type { DemoMemberKey } from './members';
import { getDemoInstant, type DemoForum, type DemoStep } from './timeline';

interface DemoDeepDive extends Pick<DeepDive, 'topic' | 'confidentiality'> {
  presenter: DemoMemberKey;
  coach: DemoMemberKey;
  /** An offset for `getDemoMeeting`. */
  meetingOffset: number;
  notes: [author: DemoMemberKey, section: SheetSection, text: string][];
}

// prettier-ignore
const DEEP_DIVES: readonly DemoDeepDive[] = [
  {
    topic: 'Succession',
    presenter: 'priya',
    coach: 'nora',
    confidentiality: 'presenter',
    meetingOffset: 0,
    notes: [
      ['priya', 'background', 'I told the board that I would name a successor by June. My brother has run operations for eleven years and assumes it will be him. The board wants an outside search.'],
      ['priya', 'feelings', 'Guilty, mostly. And relieved whenever I picture someone from outside, which makes the guilt worse.'],
      ['priya', 'options', 'Name him, with a strong chair beside him.'],
      ['priya', 'options', 'Run an open search and let him compete.'],
      ['priya', 'request', 'When did you have to disappoint someone you love for the sake of the company? What happened to the two of you?'],
      ['nora', 'feelings', 'You mentioned your father twice when we talked. Open with that, before the org chart.'],
    ],
  },
  {
    topic: 'Moving the family abroad for two years',
    presenter: 'mei',
    coach: 'idris',
    confidentiality: 'forum',
    meetingOffset: 1,
    notes: [['mei', 'background', 'The new plant needs me on site. Our daughter has two years of school left.']],
  },
];

function listPreparationSteps(forum: DemoForum, demo: DemoDeepDive): DemoStep[] {
  const { members } = forum;
  const at = getDemoInstant(getDemoMeeting(forum, -1).date, '20:00');
  const meetingId = getDemoMeeting(forum, demo.meetingOffset).id;
  const parkingItemId = deriveId('demo-deep-dive', demo.topic);
  const plan = {
    id: getDeepDiveId(parkingItemId),
    parkingItemId,
    topic: demo.topic,
    confidentiality: demo.confidentiality,
    presenterId: members[demo.presenter].memberId,
    coachId: members[demo.coach].memberId,
  };
  const planningStep: DemoStep = {
    at,
    actor: members[demo.presenter],
    async run(sync) {
      await sync.execute(addParkingItem, { id: parkingItemId, text: demo.topic, isUrgent: false, isImportant: true });
      const { agendaItem } = await buildPlacementArgs(sync, plan, meetingId);
      const [{ id } = agendaItem] = await sync.listRows(agendaItems, { meetingId, presenterId: plan.presenterId });
      await sync.execute(planDeepDive, { ...plan, meetingId, agendaItem: { ...agendaItem, id } });
    },
  };
  const noteSteps = demo.notes.map(([author, section, text]): DemoStep => ({
    at,
    actor: members[author],
    run: (sync) => writeNote(sync, plan, { section }, text),
  }));
  return [planningStep, ...noteSteps];
}

export function listDeepDiveSteps(forum: DemoForum): DemoStep[] {
  return DEEP_DIVES.flatMap((demo) => listPreparationSteps(forum, demo));
}
