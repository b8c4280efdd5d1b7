import { splitLines } from '@forum/core/features/meetings/minutes/find-actions';
import { formatLineAnchor, parseLineAnchor } from '@forum/core/features/search/anchors';
import type { ReactElement, ReactNode } from 'react';
import { SearchMatch, useMatchAnchor } from '@/features/search/search-match';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { HighlightedMinutes } from './highlighted-minutes';

interface MinutesCardProps {
  body: string;
  isFinal?: boolean;
  children?: ReactNode;
}

/** Makes the line at `lineIndex` a block of its own. Otherwise the text stays whole, so that it can be selected whole. */
function splitBlocks(body: string, lineIndex: number | undefined): { startIndex: number; text: string }[] {
  const lines = splitLines(body);
  const startIndexes = lineIndex === undefined ? [0] : [0, lineIndex, lineIndex + 1];
  return startIndexes.flatMap((startIndex, index) => {
    const text = lines.slice(startIndex, startIndexes[index + 1]).join('\n');
    return text.trim() === '' ? [] : { startIndex, text: text.replace(/^\n+/, '').trimEnd() };
  });
}

export function MinutesCard({ body, isFinal, children }: MinutesCardProps): ReactElement {
  const blocks = splitBlocks(body, parseLineAnchor(useMatchAnchor()));
  return (
    <Card>
      {blocks.length === 0 && <Text tone="muted">Nothing has been written.</Text>}
      {blocks.map(({ startIndex, text }) => (
        <SearchMatch key={startIndex} anchor={formatLineAnchor(startIndex)}>
          <Text selectable>
            <HighlightedMinutes body={text} ignoresUnclearMentions={isFinal} />
          </Text>
        </SearchMatch>
      ))}
      {children}
    </Card>
  );
}
