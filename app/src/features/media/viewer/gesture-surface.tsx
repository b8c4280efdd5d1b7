import { useImperativeHandle, useMemo, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Animated, Platform, StyleSheet, View, type GestureResponderEvent, type LayoutRectangle } from 'react-native';
import type { PixelSize } from '@/device/media/device-media';
import { GestureTracker, type Swipe } from './gesture-tracker';
import { clampTranslation } from './zoom-geometry';

const SETTLE_DURATION_MS = 180;
const ZOOM_PROPERTIES = ['scale', 'x', 'y'] as const;

export interface GestureSurfaceHandle {
  toggleZoom: () => void;
}

export interface GestureSurfaceProps {
  /** The parent's position in the window. */
  viewport: LayoutRectangle;
  contentSize: PixelSize;
  onSwipe: (swipe: Swipe) => void;
  ref?: Ref<GestureSurfaceHandle>;
  children?: ReactNode;
}

/** Fills its parent, and moves its children with the member's touches or mouse. */
export function GestureSurface({
  viewport,
  contentSize: { width, height },
  onSwipe,
  ref,
  children,
}: GestureSurfaceProps): ReactElement {
  const [values] = useState(() => ({
    scale: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
  }));
  const tracker = useMemo(
    () => new GestureTracker((zoom) => clampTranslation(zoom, { width, height }, viewport)),
    [width, height, viewport],
  );

  function animateToZoom(): void {
    for (const name of ZOOM_PROPERTIES) {
      const toValue = tracker.zoom[name];
      Animated.timing(values[name], {
        toValue,
        duration: SETTLE_DURATION_MS,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    }
  }

  function handleMove({ nativeEvent }: GestureResponderEvent): void {
    tracker.moveTouches(
      nativeEvent.touches.map(({ pageX, pageY }) => ({
        x: pageX - viewport.x - viewport.width / 2,
        y: pageY - viewport.y - viewport.height / 2,
      })),
    );
    for (const name of ZOOM_PROPERTIES) values[name].setValue(tracker.zoom[name]);
  }

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    const swipe = tracker.releaseTouches(nativeEvent.timestamp);
    animateToZoom();
    if (swipe) onSwipe(swipe);
  }

  useImperativeHandle(ref, () => ({
    toggleZoom() {
      tracker.toggleZoom();
      animateToZoom();
    },
  }));

  const transform = [{ translateX: values.x }, { translateY: values.y }, { scale: values.scale }];
  return (
    <View
      style={styles.surface}
      onStartShouldSetResponder={() => true}
      onResponderStart={handleMove}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminate={handleRelease}
    >
      <Animated.View style={[styles.content, { transform }]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // `touchAction` keeps a mobile browser from zooming the page instead.
  surface: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' as const } }),
  },
  content: { flex: 1, pointerEvents: 'none' },
});
