import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactElement } from 'react';
import { Icon } from '@/ui/icon';
import { Stack } from '@/ui/layout';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii } from '@/ui/tokens';

export function ParkTopicButton({ onPress }: { onPress: () => void }): ReactElement {
  const colors = useColors();
  return (
    <Pressable onPress={onPress} style={{ borderRadius: radii.group, backgroundColor: colors.card }}>
      <Stack align="center" gap="xs" paddingX="md" paddingY="xs">
        <Icon icon={SquareParking} size="lg" />
        <Text variant="caption" tone="muted">
          Park a topic
        </Text>
      </Stack>
    </Pressable>
  );
}
