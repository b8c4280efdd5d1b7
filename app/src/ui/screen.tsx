import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingArea, KeyboardStickyFooter } from './keyboard';
import { Stack } from './layout';
import { LoadingBoundary } from './loading-boundary';
import { LoadingState } from './loading-state';
import {
  CompactHeader,
  LargeTitle,
  NavigationBar,
  useVisibleBackTarget,
  type ScreenHeaderProps,
} from './screen-header';
import { ScreenScrollView } from './scroll-target';
import { usePane } from './split-view';
import { contentWidths, spacing, type SpacingName } from './tokens';
import { useDocumentTitle } from './use-document-title';
import { useIsLaptop } from './use-is-laptop';

export interface ScreenProps extends ScreenHeaderProps {
  /** The browser tab's title. Set it whenever `title` is members' text: browsers store and sync their history. */
  documentTitle?: string;
  header?: 'large' | 'compact';
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content scrolls by itself, as a FlashList does. */
  scroll?: boolean;
  /** Drops the content's gutters, for a list that pads its own rows. The header keeps them. */
  edgeToEdge?: boolean;
  /** The content's maximum width. */
  width?: keyof typeof contentWidths;
  /** The space between the children. */
  gap?: SpacingName;
  children?: ReactNode;
}

/** Returns the style of the centred column that the header, content and footer share. */
function useColumnStyle(width: keyof typeof contentWidths): ViewStyle {
  const isLaptop = useIsLaptop();
  const laptopGutter = usePane().kind === 'list' ? spacing.xxl + spacing.xs : spacing.huge;
  const gutter = isLaptop ? laptopGutter : spacing.xl;
  const contentWidth = contentWidths[width];
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: contentWidth && contentWidth + 2 * gutter,
    paddingHorizontal: gutter,
  };
}

export function Screen({
  documentTitle,
  header = 'large',
  footer,
  scroll = true,
  edgeToEdge,
  width = 'readable',
  gap = 'xxl',
  children,
  back,
  status,
  actions,
  ...titles
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isLaptop = useIsLaptop();
  const pane = usePane();
  const columnStyle = useColumnStyle(width);
  const visibleBack = useVisibleBackTarget(back);
  useDocumentTitle(pane.isPrimary ? (documentTitle ?? titles.title) : null);

  const isDetailPane = pane.kind === 'detail';
  const hasNavigationBar = header === 'large' && (visibleBack !== undefined || isDetailPane);
  const content = (
    <Stack gap={gap} style={[!edgeToEdge && columnStyle, scroll ? styles.scrollingContent : styles.fill]}>
      {header === 'large' && (
        <LargeTitle
          {...titles}
          status={isDetailPane ? undefined : status}
          actions={hasNavigationBar ? undefined : actions}
        />
      )}
      <LoadingBoundary fallback={<LoadingState />}>{children}</LoadingBoundary>
    </Stack>
  );
  const footerContent = Boolean(footer) && (
    <Stack gap="sm" paddingY="md" background="background" style={columnStyle}>
      {footer}
    </Stack>
  );
  const phoneTopPadding = visibleBack ? spacing.xs : spacing.lg;
  const safeAreaStyle = {
    paddingTop: insets.top + (isLaptop ? spacing.xxl : phoneTopPadding),
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Stack role={pane.isPrimary ? 'main' : 'complementary'} grow background="background" style={safeAreaStyle}>
      <Stack style={columnStyle}>
        {header === 'compact' && <CompactHeader {...titles} back={visibleBack} actions={actions} />}
        {hasNavigationBar && (
          <NavigationBar back={visibleBack} status={isDetailPane ? status : undefined} actions={actions} />
        )}
      </Stack>
      {scroll ? (
        <>
          <ScreenScrollView style={isLaptop && footerContent ? styles.fitContent : styles.fill}>
            {content}
          </ScreenScrollView>
          <KeyboardStickyFooter>{footerContent}</KeyboardStickyFooter>
        </>
      ) : (
        <KeyboardAvoidingArea style={styles.fill}>
          {content}
          {footerContent}
        </KeyboardAvoidingArea>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // In a tall window the footer follows short content instead of sitting far below it.
  fitContent: { flexGrow: 0 },
  scrollingContent: { flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
});
