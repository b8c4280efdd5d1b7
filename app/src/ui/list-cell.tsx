import { useLayoutEffect, useRef, type ReactElement, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';
import { useCellOrder } from './use-cell-order';

interface ListCellProps extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
}

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after its cell was removed or reused, and
 * FlashList throws if that cell's old index is past the end of a list that has shrunk meanwhile.
 */
export function ListCell({ onLayout, style, children, index, ref }: ListCellProps): ReactElement {
  useCellOrder(ref, index);
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => currentOnLayout.current?.(event)}>
      {children}
    </View>
  );
}
