import { completeActionItem } from '@forum/core/features/meetings/actions/commands';
import { addAgendaItems, approveAgenda } from '@forum/core/features/meetings/agenda/commands';
import { scheduleMeeting } from '@forum/core/features/meetings/commands';
import { suggestTitle } from '@forum/core/features/meetings/forms';
import { addAddendum, lockMinutes, saveMinutes } from '@forum/core/features/meetings/minutes/commands';
import { findActions } from '@forum/core/features/meetings/minutes/find-actions';
import { scheduleSeries } from '@forum/core/features/meetings/series/commands';
import { createTemplate } from '@forum/core/features/meetings/templates/commands';
import { DEEP_DIVE, STANDARD_AGENDA } from '@forum/core/features/meetings/templates/core-exercises';
import { deriveId } from '@forum/core/sync/ids';
import { getDayOfWeek, type CalendarDate } from '@internationalized/date';
import {
  LATER_MEETING_LOCATIONS,
  NEXT_MEETING,
  PAST_MEETINGS,
  type MeetingPlan,
  type MeetingRecord,
} from './meeting-records';
import { DEMO_HISTORY_DAYS, DEMO_TIME_ZONE } from './members';
import { getDemoInstant, type DemoForum, type DemoStep } from './timeline';

export interface DemoMeeting {
  id: string;
  date: CalendarDate;
}

const RETREAT_MONTH_OFFSET = 3;
const FUTURE_MONTH_OFFSETS = [0, 1, 2, 4, 5];

function getSecondThursday(dateInMonth: CalendarDate): CalendarDate {
  const lastPossibleDate = dateInMonth.set({ day: 14 });
  return lastPossibleDate.subtract({ days: getDayOfWeek(lastPossibleDate, 'en-US', 'thu') });
}

/** `monthOffset` 0 is the next meeting. Offsets from -5 to 5 always exist. */
export function getDemoMeeting({ today }: DemoForum, monthOffset: number): DemoMeeting {
  const hasMetThisMonth = getSecondThursday(today).compare(today) < 0;
  const date = getSecondThursday(today.add({ months: monthOffset + (hasMetThisMonth ? 1 : 0) }));
  return { id: deriveId('demo-meeting', monthOffset), date };
}

function createScheduleStep(
  { members }: DemoForum,
  plans: readonly (DemoMeeting & { location: string })[],
  at: Date,
): DemoStep {
  const meetings = plans.map(({ id, date, location }) => ({
    id,
    title: suggestTitle(date.toString()),
    location,
    startsAt: getDemoInstant(date, '14:00').toISOString(),
    endsAt: getDemoInstant(date, '18:00').toISOString(),
    timeZone: DEMO_TIME_ZONE,
  }));
  return { at, actor: members.nora, run: (sync) => sync.execute(scheduleSeries, { meetings }) };
}

function createAgendaStep({ members }: DemoForum, meetingId: string, plan: MeetingPlan, at: Date): DemoStep {
  const deepDive = { title: `Deep dive: ${plan.deepDiveTopic}`, presenterId: members[plan.presenter].memberId };
  return {
    at,
    actor: members.nora,
    async run(sync) {
      const items = STANDARD_AGENDA.map((exercise) => ({
        ...exercise,
        id: sync.generateId(),
        ...(exercise === DEEP_DIVE ? deepDive : { presenterId: null }),
      }));
      await sync.execute(addAgendaItems, { meetingId, items });
      await sync.execute(approveAgenda, { meetingId, agendaRevision: 1 });
    },
  };
}

function listMinutesSteps({ members }: DemoForum, record: DemoMeeting & MeetingRecord, isLatest: boolean): DemoStep[] {
  const { id: meetingId, date } = record;
  const namedMembers = Object.values(members).map(({ memberId, name }) => ({ id: memberId, name }));
  const actions = findActions(record.minutes, namedMembers).map((action, index) => ({
    ...action,
    id: members.nora.sync.generateId(),
    dueDate: date.add({ days: 14 + 5 * index }).toString(),
  }));
  const lockStep: DemoStep = {
    at: getDemoInstant(date, '18:05'),
    actor: members.nora,
    async run(sync) {
      const revisionId = sync.generateId();
      await sync.execute(saveMinutes, { meetingId, body: record.minutes, revisionId, baseRevisionId: null });
      await sync.execute(lockMinutes, { meetingId, revisionId, actions });
      if (record.addendum) await sync.execute(addAddendum, { id: sync.generateId(), meetingId, text: record.addendum });
    },
  };
  const completedActions = isLatest ? actions.slice(1, 3) : actions;
  const completionSteps = completedActions.map(({ id, ownerId }, index): DemoStep => ({
    at: getDemoInstant(date.add({ days: 6 + 4 * index }), '09:00'),
    actor: Object.values(members).find(({ memberId }) => memberId === ownerId) ?? members.nora,
    run: (sync) => sync.execute(completeActionItem, { id }),
  }));
  return [lockStep, ...completionSteps];
}

function createRetreatStep(forum: DemoForum, at: Date): DemoStep {
  const { id, date } = getDemoMeeting(forum, RETREAT_MONTH_OFFSET);
  return {
    at,
    actor: forum.members.julian,
    async run(sync) {
      await sync.execute(scheduleMeeting, {
        id,
        title: 'Annual retreat',
        location: '',
        startsAt: getDemoInstant(date.add({ days: 1 }), '09:00').toISOString(),
        endsAt: getDemoInstant(date.add({ days: 3 }), '13:00').toISOString(),
        timeZone: DEMO_TIME_ZONE,
      });
      await sync.execute(createTemplate, {
        id: sync.generateId(),
        title: 'Walk in pairs',
        durationMinutes: 40,
        isRound: false,
        instructions: `Pair up with the member whom you know least.
One talks on the way out and the other on the way back, about the question: what am I putting off?
Back in the room, share only your own answer.`,
      });
    },
  };
}

export function listMeetingSteps(forum: DemoForum): DemoStep[] {
  const getPlanningDate = ({ date }: DemoMeeting): CalendarDate => date.subtract({ days: 3 });
  const pastMeetings = PAST_MEETINGS.map((record, index) => ({
    ...record,
    ...getDemoMeeting(forum, index - PAST_MEETINGS.length),
  })).filter((meeting) => forum.today.compare(getPlanningDate(meeting)) < DEMO_HISTORY_DAYS);
  const futureMeetings = FUTURE_MONTH_OFFSETS.map((monthOffset) => ({
    ...getDemoMeeting(forum, monthOffset),
    location: LATER_MEETING_LOCATIONS[monthOffset - 1] ?? NEXT_MEETING.location,
  }));
  const firstPlannedAt = getDemoInstant(forum.today.subtract({ days: DEMO_HISTORY_DAYS - 1 }), '08:00');
  const plannedAt = getDemoInstant(getDemoMeeting(forum, -1).date, '18:30');
  return [
    createScheduleStep(forum, pastMeetings, firstPlannedAt),
    ...pastMeetings.flatMap((meeting) => [
      createAgendaStep(forum, meeting.id, meeting, getDemoInstant(getPlanningDate(meeting), '09:00')),
      ...listMinutesSteps(forum, meeting, meeting === pastMeetings.at(-1)),
    ]),
    createScheduleStep(forum, futureMeetings, plannedAt),
    createAgendaStep(forum, getDemoMeeting(forum, 0).id, NEXT_MEETING, plannedAt),
    createRetreatStep(forum, plannedAt),
  ];
}
