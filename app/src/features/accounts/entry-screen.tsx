import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '@/ui/layout';
import { Screen, type ScreenProps } from '@/ui/screen';
import { contentWidths, spacing } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { BrandFrame, BrandRow } from './brand-panel';

/** A screen on the way into a forum. On a phone, the brand takes the place of a missing back link. */
export function EntryScreen(props: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasBrandRow = !useIsLaptop() && !props.back;
  return (
    <BrandFrame>
      {hasBrandRow && (
        <Stack role="banner" paddingX="xl" paddingY="md" style={[styles.brandRow, { marginTop: insets.top }]}>
          <BrandRow />
        </Stack>
      )}
      <SafeAreaInsetsContext value={hasBrandRow ? { ...insets, top: 0 } : insets}>
        <Screen width="narrow" {...props} />
      </SafeAreaInsetsContext>
    </BrandFrame>
  );
}

const styles = StyleSheet.create({
  brandRow: { alignSelf: 'center', width: '100%', maxWidth: contentWidths.narrow + 2 * spacing.xl },
});
