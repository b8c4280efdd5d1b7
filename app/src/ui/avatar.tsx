import type { ReactElement } from 'react';
import { Icon, type IconComponent } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { useColors } from './theme';

const avatarSizes = {
  sm: { diameter: 28, variant: 'caption' },
  compact: { diameter: 36, variant: 'small' },
  md: { diameter: 40, variant: 'small' },
  lg: { diameter: 56, variant: 'heading' },
} as const;

const tones = {
  soft: { fill: 'primarySoft', content: 'primary' },
  accent: { fill: 'accentSoft', content: 'accent' },
  primary: { fill: 'primary', content: 'onPrimary' },
  muted: { fill: 'sunken', content: 'textMuted' },
} as const;

export interface AvatarProps {
  name: string;
  /** Replaces the initials. */
  icon?: IconComponent;
  size?: keyof typeof avatarSizes;
  /** `'accent'` marks the signed-in member. */
  tone?: keyof typeof tones;
}

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

/** Decorative: show the name beside it. */
export function Avatar({ name, icon, size = 'md', tone = 'soft' }: AvatarProps): ReactElement {
  const colors = useColors();
  const { diameter, variant } = avatarSizes[size];
  const { fill, content } = tones[tone];
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      radius="pill"
      background={fill}
      style={[
        { width: diameter, height: diameter },
        tone === 'accent' && { borderWidth: 1, borderColor: colors.accent },
      ]}
    >
      {icon ? (
        <Icon icon={icon} size="sm" tone={content} bold />
      ) : (
        <Text variant={variant} weight="semibold" tone={content} allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      )}
    </Stack>
  );
}
