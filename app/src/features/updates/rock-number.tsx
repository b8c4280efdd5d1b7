import type { ReactElement } from 'react';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

export function RockNumber({ index }: { index: number }): ReactElement {
  return (
    <Text aria-hidden variant="heading" tone="accent" align="center" style={{ minWidth: spacing.lg, flexShrink: 0 }}>
      {index + 1}
    </Text>
  );
}
