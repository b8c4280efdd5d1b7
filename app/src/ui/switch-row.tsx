import type { ReactElement } from 'react';
import { Row, Stack } from './layout';
import { Pressable } from './pressable';
import { SwitchIndicator } from './switch-indicator';
import { Text, TextSlot } from './text';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function SwitchRow({ label, description, value, onChange, disabled }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      outset
    >
      <Row gap="lg" paddingY="md">
        <Stack grow gap="xxs">
          <Text>{label}</Text>
          <TextSlot variant="small" tone="muted">
            {description}
          </TextSlot>
        </Stack>
        <SwitchIndicator value={value} />
      </Row>
    </Pressable>
  );
}
