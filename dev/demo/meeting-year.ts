import { markAttendance, sendRsvp } from '@forum/core/features/attendance/commands';
import type { AttendanceStatus } from '@forum/core/features/attendance/tables';
import { answerPoll, createPoll } from '@forum/core/features/polls/commands';
import type { PollAnswer } from '@forum/core/features/polls/tables';
import { deriveId } from '@forum/core/sync/ids';
import { getDemoMeeting } from './meetings';
import { DEMO_TIME_ZONE, type DemoMemberKey } from './members';
import { getDemoInstant, type DemoForum, type DemoStep } from './timeline';

/** Everyone else was present. */
const ATTENDANCE_EXCEPTIONS: [monthOffset: number, statuses: Partial<Record<string, AttendanceStatus>>][] = [
  [-5, { tomas: 'late' }],
  [-4, {}],
  [-3, { julian: 'late' }],
  [-2, { tomas: 'late' }],
  [-1, {}],
];

const NEXT_MEETING_RSVPS: [DemoMemberKey, isAttending: boolean][] = [
  ['idris', true],
  ['mei', true],
  ['priya', true],
  ['julian', true],
  ['lena', true],
  ['samir', false],
];

const POLL_DAY_OFFSETS = [13, 14, 21];
const POLL_ANSWERS: [DemoMemberKey, PollAnswer[]][] = [
  ['lena', ['yes', 'yes', 'yes']],
  ['idris', ['no', 'yes', 'if_need_be']],
  ['mei', ['yes', 'yes', 'no']],
  ['tomas', ['if_need_be', 'if_need_be', 'yes']],
  ['priya', ['no', 'yes', 'yes']],
];

function listAttendanceSteps(forum: DemoForum): DemoStep[] {
  return ATTENDANCE_EXCEPTIONS.map(([monthOffset, statuses]) => {
    const { id: meetingId, date } = getDemoMeeting(forum, monthOffset);
    const marks = Object.entries(forum.members).map(([key, { memberId }]) => ({
      memberId,
      status: statuses[key] ?? 'present',
    }));
    return {
      at: getDemoInstant(date, '14:20'),
      actor: forum.members.nora,
      run: (sync) => sync.execute(markAttendance, { meetingId, marks }),
    };
  });
}

function listRsvpSteps(forum: DemoForum, at: Date): DemoStep[] {
  const { id: meetingId, date } = getDemoMeeting(forum, 0);
  const startsAt = getDemoInstant(date, '14:00').toISOString();
  return NEXT_MEETING_RSVPS.map(([key, isAttending]) => ({
    at,
    actor: forum.members[key],
    run: (sync) => sync.execute(sendRsvp, { meetingId, startsAt, isAttending }),
  }));
}

function listPollSteps(forum: DemoForum, at: Date): DemoStep[] {
  const options = POLL_DAY_OFFSETS.map((days) => getDemoMeeting(forum, 1).date.add({ days })).map((date) => ({
    startsAt: getDemoInstant(date, '19:00').toISOString(),
    endsAt: getDemoInstant(date, '22:00').toISOString(),
  }));
  const poll = {
    id: deriveId('demo-poll'),
    title: 'Dinner with partners',
    location: 'Quillon House',
    timeZone: DEMO_TIME_ZONE,
    meetingId: null,
    options,
  };
  const answerSteps = POLL_ANSWERS.map(([key, answers]): DemoStep => ({
    at,
    actor: forum.members[key],
    async run(sync) {
      for (const [optionIndex, answer] of answers.entries()) {
        await sync.execute(answerPoll, { pollId: poll.id, optionIndex, answer });
      }
    },
  }));
  return [{ at, actor: forum.members.lena, run: (sync) => sync.execute(createPoll, poll) }, ...answerSteps];
}

export function listMeetingYearSteps(forum: DemoForum): DemoStep[] {
  const yesterdayEvening = getDemoInstant(forum.today.subtract({ days: 1 }), '20:00');
  return [
    ...listAttendanceSteps(forum),
    ...listRsvpSteps(forum, yesterdayEvening),
    ...listPollSteps(forum, yesterdayEvening),
  ];
}
