import { useMemo, type ReactElement } from 'react';
import { Stack, type StackProps } from './layout';
import { Pressable, type PressTarget } from './pressable';
import { ColorsContext, useColors } from './theme';
import { radii, type Colors } from './tokens';

const fills = {
  surface: 'card',
  sunken: 'sunken',
  soft: 'primarySoft',
  accent: 'accentSoft',
  primary: 'primary',
} as const;

interface CardProps extends StackProps, PressTarget {
  /** Inside a `'primary'` card, text, icons and buttons invert their colours. */
  tone?: keyof typeof fills;
}

function invertColors(colors: Colors): Colors {
  const { primary, onPrimary, primarySoft } = colors;
  return { ...colors, text: onPrimary, textMuted: primarySoft, primary: onPrimary, onPrimary: primary };
}

export function Card({ tone = 'surface', href, linkMode, onPress, children, ...props }: CardProps): ReactElement {
  const colors = useColors();
  const contentColors = useMemo(() => (tone === 'primary' ? invertColors(colors) : colors), [colors, tone]);
  const isPressable = href !== undefined || onPress !== undefined;
  const content = (
    <Stack gap="md" padding="lg" radius="group" background={isPressable ? undefined : fills[tone]} {...props}>
      <ColorsContext value={contentColors}>{children}</ColorsContext>
    </Stack>
  );
  if (!isPressable) return content;
  return (
    <Pressable
      href={href}
      linkMode={linkMode}
      onPress={onPress}
      style={{ borderRadius: radii.group, backgroundColor: colors[fills[tone]] }}
    >
      {content}
    </Pressable>
  );
}
