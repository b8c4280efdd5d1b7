import { Link, type Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  View,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { getKeyboardActivationProps } from './keyboard-activation';
import { useColors } from './theme';
import { radii, sizes, spacing } from './tokens';

export interface PressTarget {
  /** Its result is ignored, so an asynchronous handler reports its own failure. */
  onPress?: () => unknown;
  /** Makes the control a link. */
  href?: Href;
  /** How `href` changes the stack. Defaults to pushing a screen or switching tabs. */
  linkMode?: 'replace' | 'dismissTo';
}

export interface PressableProps extends PressTarget, Omit<NativePressableProps, 'style' | 'children' | 'onPress'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** Styles a visible shape that is smaller than the touch target. */
  shapeStyle?: StyleProp<ViewStyle>;
  /** Extends the highlight sideways, for content without padding of its own. */
  outset?: boolean;
  children: ReactNode;
}

/** The base of every control: a 44-point target with hover, pressed and disabled states. */
export function Pressable({
  href,
  linkMode,
  onPress,
  role = href ? 'link' : 'button',
  style,
  shapeStyle,
  outset,
  children,
  ...props
}: PressableProps): ReactElement {
  const colors = useColors();
  const [isHovered, setIsHovered] = useState(false);
  // `Link` merges styles as objects, so it needs a flattened one.
  const targetStyle = StyleSheet.flatten<ViewStyle>([styles.target, props.disabled && styles.disabled, style]);
  const { borderRadius = radii.control } = shapeStyle ? StyleSheet.flatten(shapeStyle) : targetStyle;
  const handlePress = onPress && ((): void => void onPress());

  function renderContent({ pressed }: { pressed: boolean }): ReactElement {
    const highlightStyle = { borderRadius, backgroundColor: colors.control, opacity: pressed ? 0.24 : 0.08 };
    const content = (
      <>
        {(pressed || isHovered) && !props.disabled && (
          <View style={[styles.highlight, outset && styles.outset, highlightStyle]} />
        )}
        {children}
      </>
    );
    return shapeStyle ? <View style={shapeStyle}>{content}</View> : content;
  }

  const pressable = (
    <NativePressable
      {...props}
      {...getKeyboardActivationProps(role, props.disabled ? undefined : handlePress)}
      role={role}
      onPress={handlePress}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      // A browser's focus ring follows the target's corners.
      style={{ ...targetStyle, borderRadius }}
    >
      {renderContent}
    </NativePressable>
  );
  if (!href || props.disabled) return pressable;
  return (
    <Link href={href} replace={linkMode === 'replace'} dismissTo={linkMode === 'dismissTo'} asChild>
      {pressable}
    </Link>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  highlight: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  outset: { left: -spacing.sm, right: -spacing.sm, top: spacing.xs, bottom: spacing.xs },
});
