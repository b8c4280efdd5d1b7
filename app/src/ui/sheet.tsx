import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { KeyboardAvoidingArea } from './keyboard';
import { Row, Stack } from './layout';
import { Overlay } from './overlay';
import { SlideIn } from './slide-in';
import { Text } from './text';
import { useColors } from './theme';
import { contentWidths, LONG_TITLE_LENGTH, sizes, spacing } from './tokens';
import { useIsLaptop } from './use-is-laptop';

export interface SheetProps {
  title: string;
  /** Defaults to true, for a sheet that is mounted only while open. */
  visible?: boolean;
  /** Set while the system's share sheet is open. iOS draws that below every `Overlay`, so there this sheet hides. */
  sharing?: boolean;
  onClose: () => void;
  /** Widens the laptop's dialog, for content in two columns. */
  wide?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet on a phone and a centred dialog on a laptop. Sheets may open on top of each other. */
export function Sheet({
  title,
  visible = true,
  sharing,
  onClose,
  wide,
  footer,
  children,
}: SheetProps): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isLaptop = useIsLaptop();
  if (!visible || (sharing && Platform.OS === 'ios')) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingArea style={[styles.area, isLaptop && styles.centeredArea]}>
        <View
          aria-hidden
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <SlideIn
          offset={isLaptop ? spacing.md : spacing.huge}
          style={[
            styles.panel,
            { backgroundColor: colors.background, borderColor: colors.hairline },
            isLaptop
              ? [styles.dialog, wide && styles.wideDialog]
              : { marginTop: Math.max(insets.top, spacing.huge) + spacing.lg, paddingBottom: insets.bottom },
          ]}
        >
          <Row gap="sm" align="start" style={styles.header}>
            <Text
              variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
              headingLevel={2}
              grow
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton label="Close" icon={X} tone="muted" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer !== undefined && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </SlideIn>
      </KeyboardAvoidingArea>
    </Overlay>
  );
}

const PANEL_RADIUS = 24;

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centeredArea: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
  },
  dialog: { marginVertical: spacing.huge, padding: spacing.xs, borderWidth: 1, borderRadius: PANEL_RADIUS },
  wideDialog: { maxWidth: contentWidths.readable },
  header: { paddingTop: spacing.lg, paddingLeft: spacing.xl, paddingRight: spacing.sm },
  title: { paddingTop: spacing.sm },
  content: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  footer: { paddingTop: spacing.xs, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
