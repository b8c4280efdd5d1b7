import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

/** Covers the grid while files are dragged over the window. */
export function DropTarget({ destinationName }: { destinationName: string }): ReactElement {
  const colors = useColors();
  return (
    <Stack
      gap="md"
      align="center"
      justify="center"
      background="primarySoft"
      radius="group"
      style={[styles.target, { borderColor: colors.primary }]}
    >
      <Icon icon={Upload} size="xl" />
      <Text variant="title" align="center">
        Drop to add to {destinationName}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  target: {
    ...StyleSheet.absoluteFill,
    bottom: spacing.xxl,
    borderWidth: 1,
    borderStyle: 'dashed',
    pointerEvents: 'none',
  },
});
