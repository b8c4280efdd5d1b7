import type { MediaItem } from '@forum/core/features/media/tables';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Icon } from '@/ui/icon';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { getItemName } from './vault-text';

/** Stands in for a generated video that has no file: it is pending or has failed. */
export function GenerationStatus({ item }: { item: MediaItem }): ReactElement {
  const hasFailed = item.generationStatus === 'failed';
  return (
    <Stack gap="sm" align="center" padding="sm">
      <Icon icon={hasFailed ? CircleAlert : Sparkles} size="lg" tone={hasFailed ? 'negative' : 'accent'} />
      <Text variant="caption" tone="muted" align="center">
        {getItemName(item)}
      </Text>
    </Stack>
  );
}
