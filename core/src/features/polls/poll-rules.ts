import { isSelfOrModerator, type Viewer } from '../../sync/guards';
import { canEditMeeting } from '../meetings/schedule';
import type { ReadableMeeting } from '../meetings/tables';
import type { PollVote, ReadablePoll } from './tables';

// Every `meeting` parameter is the meeting that the poll moves, or `undefined` if the poll creates one.

export function canWithdrawPoll(viewer: Viewer, poll: ReadablePoll): boolean {
  return isSelfOrModerator(viewer, poll.authorId);
}

/** Any member may propose moving a meeting, but a poll gives nobody the right to move it. */
export function canDecidePoll(viewer: Viewer, poll: ReadablePoll, meeting: ReadableMeeting | undefined): boolean {
  return meeting ? canEditMeeting(viewer, meeting) : canWithdrawPoll(viewer, poll);
}

/** An open poll lapses once all of its options have passed, or its meeting has been held. */
export function isPollActive(poll: ReadablePoll, meeting: ReadableMeeting | undefined, now: string): boolean {
  if (poll.status !== 'open' || (meeting && meeting.status !== 'scheduled')) return false;
  return poll.options.some(({ startsAt }) => startsAt > now);
}

/** Returns the indexes of the options that the most members can attend and, among those, have the most yes votes. */
export function listBestOptionIndexes(votes: readonly PollVote[]): number[] {
  const positiveVotes = votes.filter(({ answer }) => answer !== 'no');
  const scores = [...new Set(positiveVotes.map(({ optionIndex }) => optionIndex))].map((index) => {
    const optionVotes = positiveVotes.filter(({ optionIndex }) => optionIndex === index);
    const yesCount = optionVotes.filter(({ answer }) => answer === 'yes').length;
    return { index, availableCount: optionVotes.length, yesCount };
  });
  const maxAvailableCount = Math.max(...scores.map(({ availableCount }) => availableCount));
  const candidates = scores.filter(({ availableCount }) => availableCount === maxAvailableCount);
  const maxYesCount = Math.max(...candidates.map(({ yesCount }) => yesCount));
  return candidates.filter(({ yesCount }) => yesCount === maxYesCount).map(({ index }) => index);
}
