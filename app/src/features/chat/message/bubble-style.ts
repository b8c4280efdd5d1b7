import type { ViewStyle } from 'react-native';
import { useColors } from '@/ui/theme';
import { radii } from '@/ui/tokens';

type BubbleVariant = 'received' | 'sent' | 'unsent' | 'failed';

const MAX_BUBBLE_WIDTH = 520;
const PHOTO_WIDTH = 280;
const MIN_PHOTO_ASPECT_RATIO = 3 / 4;
const MAX_PHOTO_ASPECT_RATIO = 2;

/** Every variant has a border, so that a change of variant keeps the bubble's size. */
export function useBubbleStyle(variant: BubbleVariant, hasPhoto: boolean): ViewStyle {
  const colors = useColors();
  const variantStyles: Record<BubbleVariant, ViewStyle> = {
    received: { backgroundColor: colors.sunken, borderColor: colors.sunken },
    sent: { backgroundColor: colors.primarySoft, borderColor: colors.primarySoft },
    unsent: { borderStyle: 'dashed', borderColor: colors.control },
    failed: { backgroundColor: colors.negativeSoft, borderColor: colors.negative },
  };
  return {
    ...variantStyles[variant],
    flexShrink: 1,
    width: hasPhoto ? PHOTO_WIDTH : undefined,
    maxWidth: MAX_BUBBLE_WIDTH,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.group,
  };
}

/** The size comes from the photo's row, so the list does not shift when the image loads. */
export function getPhotoStyle({ width, height }: { width: number; height: number }): ViewStyle {
  return { aspectRatio: Math.min(Math.max(width / height, MIN_PHOTO_ASPECT_RATIO), MAX_PHOTO_ASPECT_RATIO) };
}
