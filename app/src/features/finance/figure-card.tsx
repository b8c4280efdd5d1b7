import type { ReactElement } from 'react';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Text, TextSlot } from '@/ui/text';

interface Figure {
  /** An amount with its currency. */
  text: string;
  caption?: string;
}

/** A screen's headline amount, with further currencies below it. */
export function FigureCard({ label, figures }: { label: string; figures: readonly Figure[] }): ReactElement {
  return (
    <Card tone="primary" gap="sm" paddingX="xl">
      <Text variant="small">{label}</Text>
      {figures.map(({ text, caption }, index) => (
        <Row key={text} gap="xs" wrap>
          <Text variant={index === 0 ? 'hero' : 'title'}>{text}</Text>
          <TextSlot variant="small" align="right" style={{ flexGrow: 1 }}>
            {caption}
          </TextSlot>
        </Row>
      ))}
    </Card>
  );
}
