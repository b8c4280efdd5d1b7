import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useToneColor, type Tone } from './theme';
import { fontFamilies, typography } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  /** For the sans-serif variants. */
  weight?: 'regular' | 'medium' | 'semibold';
  align?: 'left' | 'center' | 'right';
  /** Makes the text a heading for screen readers. */
  headingLevel?: 1 | 2 | 3;
  /** Digits of equal width, for amounts and timers. */
  tabular?: boolean;
  strikethrough?: boolean;
  /** Fills the remaining width of a `Row`. */
  grow?: boolean;
}

const IsNestedContext = createContext(false);

/** Titles are large already, so they follow the system's text size only this far. */
const MAX_TITLE_SCALE = 1.4;

/** Nested in another `Text`, it inherits the variant and tone that it does not set. */
export function Text({
  variant,
  tone,
  weight,
  align,
  headingLevel,
  tabular,
  strikethrough,
  grow,
  style,
  ...props
}: TextProps): ReactElement {
  const isNested = use(IsNestedContext);
  const color = useToneColor(tone ?? 'text');
  const isTitle = typography[variant ?? 'body'].fontSize >= typography.title.fontSize;
  const headingProps = headingLevel && ({ role: 'heading', 'aria-level': headingLevel } as const);
  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={isTitle ? MAX_TITLE_SCALE : undefined}
        {...headingProps}
        {...props}
        style={[
          grow ? styles.grow : styles.shrink,
          (variant !== undefined || !isNested) && variantStyles[variant ?? 'body'],
          (tone !== undefined || !isNested) && { color },
          weight && { fontFamily: fontFamilies[weight] },
          align && { textAlign: align },
          tabular && styles.tabular,
          strikethrough && styles.strikethrough,
          style,
        ]}
      />
    </IsNestedContext>
  );
}

/** Renders a string as `Text` with `props`, and any other node unchanged. For props that accept either. */
export function TextSlot({ children, ...props }: TextProps): ReactNode {
  if (typeof children !== 'string') return children;
  return children === '' ? null : <Text {...props}>{children}</Text>;
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  // In a browser, the longest word is otherwise the minimum width.
  grow: { flex: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  strikethrough: { textDecorationLine: 'line-through' },
});
