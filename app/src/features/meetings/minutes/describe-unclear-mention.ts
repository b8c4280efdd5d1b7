import type { ParsedAction } from '@forum/core/features/meetings/minutes/find-actions';

export function describeUnclearMention(
  { unclearMention }: ParsedAction,
  getMemberName: (memberId: string) => string,
): string | undefined {
  if (!unclearMention) return undefined;
  const { text, candidateIds } = unclearMention;
  if (candidateIds.length === 0) return `${text} is not a member`;
  return `${text} could be ${candidateIds.map(getMemberName).join(' or ')}`;
}
