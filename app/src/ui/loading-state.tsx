import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Stack } from './layout';
import { TextSlot } from './text';
import { useColors } from './theme';

export function LoadingState({ label }: { label?: string }): ReactElement {
  const colors = useColors();
  return (
    <Stack align="center" justify="center" gap="md" padding="xxxl" style={{ flexGrow: 1 }}>
      <ActivityIndicator aria-label={label ?? 'Loading'} color={colors.primary} />
      <TextSlot variant="small" tone="muted" align="center">
        {label}
      </TextSlot>
    </Stack>
  );
}
