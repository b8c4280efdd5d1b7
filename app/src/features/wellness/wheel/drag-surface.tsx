import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import type { DragSurfaceProps } from './drag-surface-props';

/** Uses a native gesture, because on iOS a scroll view takes a vertical drag away from a JavaScript responder. */
export function DragSurface({ onDragStart, onDragMove, onDragEnd, children }: DragSurfaceProps): ReactElement {
  const gesture = Gesture.Pan()
    .withTestId('drag-surface')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(onDragStart)
    .onUpdate(onDragMove)
    .onFinalize(onDragEnd);
  return (
    <GestureHandlerRootView style={{ flex: 0 }}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
