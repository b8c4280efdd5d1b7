import { hasStoredFile, type MediaItem } from '@forum/core/features/media/tables';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SealedImage } from '@/features/media/sealed-image';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { GenerationStatus } from '../generation-status';
import { formatVideoDuration } from '../vault-text';

interface ItemTileProps {
  item: MediaItem;
  label: string;
  /** `undefined` unless the member is selecting items. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onLongPress: () => void;
}

export function ItemTile({ item, label, isSelected, ...pressProps }: ItemTileProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      {...pressProps}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && { padding: spacing.sm, backgroundColor: colors.primarySoft }]}
    >
      {hasStoredFile(item) ? (
        <SealedImage file={item} radius="checkbox" style={styles.picture} />
      ) : (
        <Stack justify="center" background="sunken" radius="checkbox" style={styles.picture}>
          <GenerationStatus item={item} />
        </Stack>
      )}
      {item.kind !== 'photo' && hasStoredFile(item) && (
        <Row gap="xs" paddingX="sm" paddingY="xxs" background="surface" radius="pill" style={styles.videoBadge}>
          <Icon icon={item.kind === 'video' ? Play : Sparkles} size="xs" bold />
          {item.durationMs !== null && (
            <Text variant="caption" tabular>
              {formatVideoDuration(item.durationMs)}
            </Text>
          )}
        </Row>
      )}
      {isSelected !== undefined && (
        <Stack
          align="center"
          justify="center"
          radius="pill"
          background={isSelected ? 'primary' : 'surface'}
          style={[styles.checkMark, { borderColor: isSelected ? colors.primary : colors.control }]}
        >
          {isSelected && <Icon icon={Check} size="sm" tone="onPrimary" bold />}
        </Stack>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, borderRadius: radii.checkbox },
  // Below the pressed highlight.
  picture: { flex: 1, zIndex: -1 },
  videoBadge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  checkMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: spacing.xxl,
    height: spacing.xxl,
    borderWidth: 1,
  },
});
