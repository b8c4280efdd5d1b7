import { createPoll } from '@forum/core/features/polls/commands';
import { buildMeeting } from '../../meetings/support/meeting-builders';
import type { TestMember } from '../../support/forum';

/** Starts a poll whose two options are 20 and 21 days from now. */
export async function startPoll(
  member: TestMember,
  values: { meetingId?: string; title?: string; location?: string } = {},
) {
  const { id, title, location, timeZone } = buildMeeting(member);
  const options = [buildMeeting(member, 20), buildMeeting(member, 21)].map(({ startsAt, endsAt }) => ({
    startsAt,
    endsAt,
  }));
  const poll = { id, title, location, timeZone, options, meetingId: null, ...values };
  await member.sync.execute(createPoll, poll);
  await member.sync.waitUntilSynced();
  return poll;
}
