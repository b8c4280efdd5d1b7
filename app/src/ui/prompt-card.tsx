import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './button';
import { Card } from './card';
import { Row, Stack } from './layout';
import { Text } from './text';

interface PromptCardProps {
  title: string;
  message: string;
  action: ButtonProps;
  dismissal: ButtonProps;
}

/** Suggests an optional step. */
export function PromptCard({ title, message, action, dismissal }: PromptCardProps): ReactElement {
  return (
    <Card gap="md">
      <Stack gap="xs">
        <Text variant="heading">{title}</Text>
        <Text variant="small" tone="muted">
          {message}
        </Text>
      </Stack>
      <Row gap="lg" wrap>
        <Button variant="secondary" compact {...action} />
        <Button variant="text" compact {...dismissal} />
      </Row>
    </Card>
  );
}
