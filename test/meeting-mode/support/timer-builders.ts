import { endMeeting, startMeeting } from '@forum/core/features/meeting-mode/commands';
import { getTimerId, meetingTimers, type Turn } from '@forum/core/features/meeting-mode/tables';
import { startTurn } from '@forum/core/features/meeting-mode/timer-commands';
import { planOpeningTurn } from '@forum/core/features/meeting-mode/turns';
import { scheduleMeeting } from '@forum/core/features/meetings/commands';
import { HOUR_MS } from '@forum/core/time/plain-date';
import { buildMeeting } from '../../meetings/support/meeting-builders';
import type { TestMember } from '../../support/forum';

export function getServerInstant({ sync }: TestMember, offsetMs = 0) {
  return new Date(sync.getServerTime() + offsetMs).toISOString();
}

/** Schedules a four-hour meeting that is due to start now. */
export async function createCurrentMeeting(member: TestMember) {
  const times = { startsAt: getServerInstant(member, -1000), endsAt: getServerInstant(member, 4 * HOUR_MS) };
  const meeting = { ...buildMeeting(member), ...times };
  await member.sync.execute(scheduleMeeting, meeting);
  await member.sync.waitUntilSynced();
  return meeting;
}

export function getTimer({ sync }: TestMember, meetingId: string) {
  return sync.getRow(meetingTimers, getTimerId(meetingId));
}

/** Returns the arguments of a timer command for the turn that `member` sees. */
export async function buildTimerArgs(member: TestMember, meetingId: string) {
  const turnIndex = (await getTimer(member, meetingId))?.turnIndex ?? 0;
  return { meetingId, turnIndex, issuedAt: getServerInstant(member) };
}

export function startMeetingNow(member: TestMember, meetingId: string) {
  return member.sync.execute(startMeeting, {
    meetingId,
    issuedAt: getServerInstant(member),
    turn: planOpeningTurn([]),
  });
}

export function endMeetingNow(member: TestMember, meetingId: string) {
  return member.sync.execute(endMeeting, { meetingId, issuedAt: getServerInstant(member) });
}

/** Starts a turn, by default of ten minutes. */
export async function startTurnNow(member: TestMember, meetingId: string, values: Partial<Turn> = {}) {
  const turn = { agendaItemId: null, speakerIds: [], speakerIndex: 0, durationSeconds: 600, ...values };
  await member.sync.execute(startTurn, { ...(await buildTimerArgs(member, meetingId)), turn });
}
