import { createContext, use, useCallback, useRef, type ReactElement } from 'react';
import { View, type ScrollView, type ScrollViewProps, type ViewProps } from 'react-native';
import { KeyboardScrollView } from './keyboard';

/** How much of the content above a target stays in view, in points. */
const TARGET_OFFSET = 120;

const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** The scroll view of a `Screen`, which a `ScrollTarget` inside it can move. */
export function ScreenScrollView({ children, ...props }: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - TARGET_OFFSET), animated: false }),
    );
  }, []);
  const setScrollView = useCallback((scrollView: ScrollView | null) => {
    scrollViewRef.current = scrollView;
  }, []);
  return (
    <KeyboardScrollView {...props} ref={setScrollView} contentContainerStyle={{ flexGrow: 1 }}>
      <View ref={contentRef} collapsable={false} style={{ flexGrow: 1 }}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardScrollView>
  );
}

/** Scrolls its `Screen` to itself once, at its first layout. */
export function ScrollTarget(props: ViewProps): ReactElement {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  const hasScrolled = useRef(false);

  function handleLayout(): void {
    if (!hasScrolled.current && viewRef.current) scrollToView?.(viewRef.current);
    hasScrolled.current = true;
  }

  return <View {...props} ref={viewRef} onLayout={handleLayout} />;
}
