import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconComponent } from './icon';
import { IconButton } from './icon-button';
import { Row, Stack } from './layout';
import { TextSlot } from './text';
import { spacing } from './tokens';

const tones = {
  info: { fill: 'primarySoft', content: 'primary', defaultIcon: Info },
  warning: { fill: 'accentSoft', content: 'warning', defaultIcon: CircleAlert },
  negative: { fill: 'negativeSoft', content: 'negative', defaultIcon: CircleAlert },
} as const;

interface NoticeProps {
  title?: string;
  message?: string;
  tone?: keyof typeof tones;
  icon?: IconComponent;
  onDismiss?: () => unknown;
  /** Buttons or further content below the message. */
  children?: ReactNode;
}

/** A message that stays on the page. */
export function Notice({ title, message, tone = 'info', icon, onDismiss, children }: NoticeProps): ReactElement {
  const { fill, content, defaultIcon } = tones[tone];
  return (
    <Row
      role={tone === 'negative' ? 'alert' : 'status'}
      aria-live="polite"
      align="start"
      gap="md"
      paddingX="lg"
      paddingY="md"
      radius="control"
      background={fill}
    >
      <Icon icon={icon ?? defaultIcon} tone={content} />
      <Stack grow gap="xxs">
        <TextSlot variant="small" weight="semibold" tone={content}>
          {title}
        </TextSlot>
        <TextSlot variant="small">{message}</TextSlot>
        {children}
      </Stack>
      {onDismiss && (
        <Stack style={{ margin: -spacing.md - 1 }}>
          <IconButton label="Dismiss" icon={X} tone="muted" onPress={onDismiss} />
        </Stack>
      )}
    </Row>
  );
}
