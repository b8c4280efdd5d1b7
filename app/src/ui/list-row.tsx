import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Row, Stack } from './layout';
import { Pressable, type PressTarget } from './pressable';
import { TextSlot } from './text';
import { useColors, type Tone } from './theme';
import { radii, sizes, spacing } from './tokens';

interface ListRowProps extends PressTarget {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Text or a pill at the right. Controls go in `actions`. */
  trailing?: ReactNode;
  /** Controls at the right, outside the row's own touch target. */
  actions?: ReactNode;
  tone?: Tone;
  /** Defaults to whether the row has an `href`. */
  chevron?: boolean;
  /** Marks the row whose detail a `SplitView` shows. */
  selected?: boolean;
  disabled?: boolean;
  numberOfLines?: number;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  tone,
  chevron,
  selected,
  numberOfLines,
  accessibilityLabel,
  ...target
}: ListRowProps): ReactElement {
  const colors = useColors();
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone} />}
      {leading}
      <Stack grow gap="xxs">
        <TextSlot weight={subtitle ? 'medium' : 'regular'} tone={tone} numberOfLines={numberOfLines}>
          {title}
        </TextSlot>
        <TextSlot variant="small" tone="muted" numberOfLines={numberOfLines}>
          {subtitle}
        </TextSlot>
      </Stack>
      <TextSlot variant="small" tone="muted" align="right" style={styles.trailing}>
        {trailing}
      </TextSlot>
      {(chevron ?? target.href !== undefined) && <Icon icon={ChevronRight} tone="muted" />}
    </>
  );
  return (
    <Row gap="sm">
      {target.href !== undefined || target.onPress ? (
        <Pressable
          {...target}
          aria-label={accessibilityLabel}
          aria-current={selected}
          outset={!selected}
          style={[styles.row, selected && [styles.selected, { backgroundColor: colors.primarySoft }]]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  selected: { marginHorizontal: -spacing.md, paddingHorizontal: spacing.md, borderRadius: radii.control },
  trailing: { maxWidth: '50%' },
});
