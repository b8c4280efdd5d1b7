import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, type StackProps } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ColorsContext } from '@/ui/theme';
import { darkColors, lightColors, sizes } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { ForumMark } from './forum-mark';

/** The panel is deep green in both themes. */
const PANEL_COLORS = { ...darkColors, background: lightColors.primary };

export function BrandPanel(props: StackProps): ReactElement {
  return (
    <ColorsContext value={PANEL_COLORS}>
      <Stack
        align="center"
        justify="center"
        gap="xxl"
        padding="xxxl"
        background="background"
        style={styles.panel}
        {...props}
      >
        <View style={styles.mark}>
          <ForumMark />
        </View>
        <Text variant="title">Private Forum</Text>
      </Stack>
    </ColorsContext>
  );
}

/** The mark and the name in one row. */
export function BrandRow(): ReactElement {
  return (
    <Row gap="md">
      <ColorsContext value={PANEL_COLORS}>
        <Stack background="background" radius="pill" style={styles.smallMark}>
          <ForumMark />
        </Stack>
      </ColorsContext>
      <Text variant="heading">Private Forum</Text>
    </Row>
  );
}

/** Places the brand panel beside `children` on a laptop. */
export function BrandFrame({ children }: { children: ReactNode }): ReactElement {
  const isLaptop = useIsLaptop();
  return (
    <Row grow align="stretch" background="background">
      {isLaptop && <BrandPanel role="banner" style={styles.sidePanel} />}
      <Stack grow justify="center">
        <Stack grow style={isLaptop && styles.laptopContent}>
          {children}
        </Stack>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  sidePanel: { width: '44%' },
  mark: { flexGrow: 1, width: '100%', minHeight: 96, maxWidth: 320, maxHeight: 320 },
  smallMark: { width: sizes.touchTarget, height: sizes.touchTarget },
  laptopContent: { maxHeight: 680 },
});
