import type { ReactElement } from 'react';
import { DestinationBadge } from '@/shell/destination-badge';
import { listDestinations } from '@/shell/destinations';
import { Icon } from '@/ui/icon';
import { Columns, Stack } from '@/ui/layout';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { useIsLaptop } from '@/ui/use-is-laptop';

/** The destinations that have no tab. A laptop has them in its sidebar. */
export function Shortcuts(): ReactElement | null {
  if (useIsLaptop()) return null;
  return (
    <Columns gap="none">
      {listDestinations('shortcuts').map((destination) => (
        <Pressable key={destination.href} href={destination.href}>
          <Stack align="center" gap="sm" paddingY="xs">
            <Stack padding="lg" radius="pill" background="card">
              <Icon icon={destination.icon} size="lg" />
            </Stack>
            <Text variant="small" weight="medium" align="center">
              {destination.label}
            </Text>
          </Stack>
          <DestinationBadge destination={destination} style={{ position: 'absolute', top: 0, left: '60%' }} />
        </Pressable>
      ))}
    </Columns>
  );
}
