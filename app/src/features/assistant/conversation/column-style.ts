import type { ViewStyle } from 'react-native';
import { contentWidths, spacing } from '@/ui/tokens';

export const COLUMN_STYLE: ViewStyle = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: contentWidths.readable + 2 * spacing.xl,
  paddingHorizontal: spacing.xl,
};
