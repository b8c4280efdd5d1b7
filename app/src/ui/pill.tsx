import type { ReactElement } from 'react';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';

const tones = {
  primary: { fill: 'primarySoft', content: 'primary' },
  accent: { fill: 'accentSoft', content: 'accent' },
  muted: { fill: 'sunken', content: 'textMuted' },
  warning: { fill: 'accentSoft', content: 'warning' },
  negative: { fill: 'negativeSoft', content: 'negative' },
} as const;

interface PillProps {
  label: string;
  tone?: keyof typeof tones;
  icon?: IconComponent;
}

/** A status or role, such as "In progress". */
export function Pill({ label, tone = 'primary', icon }: PillProps): ReactElement {
  const { fill, content } = tones[tone];
  return (
    <Row gap="xs" radius="pill" background={fill} style={{ paddingHorizontal: 10, paddingVertical: 3 }}>
      {icon && <Icon icon={icon} size="sm" tone={content} />}
      <Text variant="small" weight="medium" tone={content}>
        {label}
      </Text>
    </Row>
  );
}
