import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './button';
import { Icon, type IconComponent } from './icon';
import { Stack } from './layout';
import { Text, TextSlot } from './text';

interface EmptyStateProps {
  icon?: IconComponent;
  title: string;
  /** Set when the page has no other heading. */
  headingLevel?: 1;
  message?: string;
  /** The next step. */
  action?: ButtonProps;
}

export function EmptyState({ icon, title, headingLevel, message, action }: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" gap="lg" paddingY="xxl" paddingX="lg">
      {icon && (
        <Stack padding="lg" radius="pill" background="primarySoft">
          <Icon icon={icon} size="lg" />
        </Stack>
      )}
      <Stack gap="xs" style={{ width: '100%', maxWidth: 340 }}>
        <Text variant="heading" headingLevel={headingLevel} align="center">
          {title}
        </Text>
        <TextSlot tone="muted" align="center">
          {message}
        </TextSlot>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}
