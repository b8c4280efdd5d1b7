import { pollVotes, type PollVote } from '@forum/core/features/polls/tables';
import { useMembers } from '@/data/use-members';
import { useRows } from '@/data/use-rows';

/** Returns the votes of the active members, in their joining order. */
export function usePollVotes(pollId: string): PollVote[] {
  const votes = useRows(pollVotes, { pollId });
  return useMembers().flatMap(({ id }) => votes.filter(({ memberId }) => memberId === id));
}
