import { markAttendance, sendRsvp } from '@forum/core/features/attendance/commands';
import { extendTimer, pauseTimer, resumeTimer } from '@forum/core/features/meeting-mode/timer-commands';
import { scheduleSeries } from '@forum/core/features/meetings/series/commands';
import {
  answerPoll,
  moveMeetingFromPoll,
  scheduleMeetingFromPoll,
  withdrawPoll,
} from '@forum/core/features/polls/commands';
import {
  buildTimerArgs,
  endMeetingNow,
  startMeetingNow,
  startTurnNow,
} from '../../meeting-mode/support/timer-builders';
import { buildMeeting } from '../../meetings/support/meeting-builders';
import { startPoll } from '../../polls/support/poll-builders';
import { markText, type Scenario } from '../support/scenario';

export const scenario: Scenario = {
  async run({ members: [moderator, { memberId }] }) {
    const { sync } = moderator;
    const texts = { title: markText('Retreat'), location: markText('Lake house') };
    const meeting = { ...buildMeeting(moderator), ...texts };
    const meetingId = meeting.id;
    await sync.execute(scheduleSeries, { meetings: [meeting] });
    await sync.execute(sendRsvp, { meetingId, startsAt: meeting.startsAt, isAttending: true });

    const { id: pollId } = await startPoll(moderator, texts);
    await sync.execute(answerPoll, { pollId, optionIndex: 1, answer: 'if_need_be' });
    await sync.execute(scheduleMeetingFromPoll, {
      pollId,
      optionIndex: 1,
      meeting: { ...texts, id: sync.generateId() },
    });
    const movePoll = await startPoll(moderator, { ...texts, meetingId });
    await sync.execute(moveMeetingFromPoll, { pollId: movePoll.id, optionIndex: 0 });
    await sync.execute(withdrawPoll, { id: (await startPoll(moderator, texts)).id });

    await startMeetingNow(moderator, meetingId);
    await sync.execute(markAttendance, { meetingId, marks: [{ memberId, status: 'late' }] });
    await startTurnNow(moderator, meetingId);
    for (const command of [pauseTimer, extendTimer, resumeTimer]) {
      await sync.execute(command, await buildTimerArgs(moderator, meetingId));
    }
    await endMeetingNow(moderator, meetingId);
  },
};
