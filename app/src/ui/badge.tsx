import type { ReactElement } from 'react';
import { Stack } from './layout';
import { Text } from './text';

/** A count of unread items. Renders nothing for zero. */
export function Badge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <Stack
      align="center"
      justify="center"
      paddingX="xs"
      radius="pill"
      background="accent"
      style={{ minWidth: 18, minHeight: 18 }}
    >
      <Text variant="caption" weight="semibold" tone="onPrimary" tabular>
        {count > 99 ? '99+' : count}
      </Text>
    </Stack>
  );
}
