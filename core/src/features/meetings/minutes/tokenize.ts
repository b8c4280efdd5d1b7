import { findActionMarker, splitLines } from './find-actions';
import { buildNameIndex, findMentions, type NamedMember, type NameIndex } from './mentions';

export interface MinutesToken {
  type: 'text' | 'marker' | 'mention' | 'unclear-mention';
  text: string;
}

function tokenizeLine(line: string, nameIndex: NameIndex): MinutesToken[] {
  const tokens: MinutesToken[] = [];
  let offset = 0;
  const appendToken = (type: MinutesToken['type'], end: number): void => {
    if (end > offset) tokens.push({ type, text: line.slice(offset, end) });
    offset = end;
  };

  const marker = findActionMarker(line);
  if (marker) {
    appendToken('text', marker.start);
    appendToken('marker', marker.end);
  }
  for (const mention of findMentions(line, nameIndex)) {
    appendToken('text', mention.start);
    appendToken(mention.memberIds.length === 1 ? 'mention' : 'unclear-mention', mention.end);
  }
  appendToken('text', line.length);
  return tokens;
}

/** Returns the tokens of each line of `minutes`, for syntax highlighting. */
export function tokenizeMinutes(minutes: string, members: readonly NamedMember[]): MinutesToken[][] {
  const nameIndex = buildNameIndex(members);
  return splitLines(minutes).map((line) => tokenizeLine(line, nameIndex));
}
