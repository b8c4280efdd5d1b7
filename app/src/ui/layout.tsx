import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';
import { useColors } from './theme';
import { radii, spacing, type ColorName, type SpacingName } from './tokens';
import { useIsLaptop } from './use-is-laptop';

const alignments = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
} as const;
const justifications = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
  around: 'space-around',
} as const;

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  paddingX?: SpacingName;
  paddingY?: SpacingName;
  align?: keyof typeof alignments;
  justify?: keyof typeof justifications;
  /** Fills the remaining space of its parent. */
  grow?: boolean;
  wrap?: boolean;
  background?: ColorName;
  radius?: keyof typeof radii;
}

/** Lays its children out from top to bottom. */
export function Stack({
  gap,
  padding,
  paddingX = padding,
  paddingY = padding,
  align,
  justify,
  grow,
  wrap,
  background,
  radius,
  style,
  ...props
}: StackProps): ReactElement {
  const colors = useColors();
  const layoutStyle: ViewStyle = {
    gap: gap && spacing[gap],
    paddingHorizontal: paddingX && spacing[paddingX],
    paddingVertical: paddingY && spacing[paddingY],
    alignItems: align && alignments[align],
    justifyContent: justify && justifications[justify],
    flex: grow ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
    backgroundColor: background && colors[background],
    borderRadius: radius && radii[radius],
  };
  return <View {...props} style={[layoutStyle, style]} />;
}

/** Lays its children out side by side, centred vertically. */
export function Row({ style, ...props }: StackProps): ReactElement {
  return <Stack align="center" {...props} style={[{ flexDirection: 'row' }, style]} />;
}

interface ColumnsProps {
  gap?: SpacingName;
  /** Stacks the columns on a phone. */
  stackOnPhone?: boolean;
  children: ReactNode;
}

/** From this system text size on, half of a phone's width no longer fits a long word. */
const LARGE_FONT_SCALE = 1.5;

/** Gives each child a column of equal width. A phone with large text stacks them. */
export function Columns({ gap = 'md', stackOnPhone, children }: ColumnsProps): ReactElement {
  const isLaptop = useIsLaptop();
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const isRow = isLaptop || !(stackOnPhone || hasLargeText);
  return (
    <Stack gap={gap} style={isRow && { flexDirection: 'row' }}>
      {Children.map(children, (child) => child && <Stack grow={isRow}>{child}</Stack>)}
    </Stack>
  );
}
