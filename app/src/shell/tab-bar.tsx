import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';
import { DestinationBadge } from './destination-badge';
import { findActiveDestination, TAB_DESTINATIONS } from './destinations';

/** Six labels fit a small phone only up to this text scale. */
const MAX_LABEL_SCALE = 1.15;

/** `routeName` is the focused tab's route. It stays highlighted under a pushed screen, where a swipe back reveals it. */
export function TabBar({ routeName = 'index' }: { routeName: string | undefined }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const activeDestination = findActiveDestination(routeName === 'index' ? '/' : `/${routeName}`);
  return (
    <Row
      role="navigation"
      aria-label="Main"
      background="surface"
      paddingX="xs"
      style={{ paddingBottom: insets.bottom, borderTopWidth: 1, borderColor: colors.hairline }}
    >
      {TAB_DESTINATIONS.map((destination) => {
        const isActive = destination === activeDestination;
        const tone = isActive ? 'primary' : 'muted';
        return (
          <Pressable
            key={destination.href}
            href={destination.href}
            aria-current={isActive ? 'page' : undefined}
            accessibilityState={{ selected: isActive }}
            style={styles.tab}
          >
            {isActive && <View style={[styles.indicator, { backgroundColor: colors.accent }]} />}
            <Icon icon={destination.icon} size="lg" tone={tone} bold={isActive} />
            <Text
              variant="caption"
              tone={tone}
              weight={isActive ? 'semibold' : 'medium'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {destination.label}
            </Text>
            <DestinationBadge destination={destination} style={styles.badge} />
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', gap: spacing.xs },
  indicator: { position: 'absolute', top: -1, width: spacing.xxl, height: 2 },
  badge: { position: 'absolute', top: spacing.xxs, left: '55%' },
});
