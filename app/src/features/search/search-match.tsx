import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollTarget } from '@/ui/scroll-target';
import { useColors } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

/** Returns the anchor of the passage at which a search result opened this screen. */
export function useMatchAnchor(): string | undefined {
  return useLocalSearchParams<{ match?: string }>().match;
}

/** Marks `children` and scrolls to them if the screen was opened at `anchor`. */
export function SearchMatch({ anchor, children }: { anchor: string; children: ReactNode }): ReactNode {
  const colors = useColors();
  if (useMatchAnchor() !== anchor) return children;
  return (
    <ScrollTarget role="group" aria-label="Search match" style={[styles.match, { borderColor: colors.accent }]}>
      {children}
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  // The border lies in the gutter, so that the content does not move.
  match: { marginLeft: -spacing.sm - spacing.xxs, paddingLeft: spacing.sm, borderLeftWidth: spacing.xxs },
});
