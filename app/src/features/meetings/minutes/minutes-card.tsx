import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { HighlightedMinutes } from './highlighted-minutes';

interface MinutesCardProps {
  body: string;
  isFinal?: boolean;
  children?: ReactNode;
}

export function MinutesCard({ body, isFinal, children }: MinutesCardProps): ReactElement {
  return (
    <Card>
      {body.trim() === '' ? (
        <Text tone="muted">Nothing has been written.</Text>
      ) : (
        <Text selectable>
          <HighlightedMinutes body={body.trimEnd()} ignoresUnclearMentions={isFinal} />
        </Text>
      )}
      {children}
    </Card>
  );
}
