import type { ReactElement } from 'react';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text, type TextProps } from './text';

/** A line of secondary information with a leading icon, such as a meeting's time or place. */
export function IconText({
  icon,
  variant = 'small',
  tone = 'muted',
  ...props
}: TextProps & { icon: IconComponent }): ReactElement {
  const isCaption = variant === 'caption';
  return (
    <Row gap={isCaption ? 'xs' : 'sm'} style={{ flexShrink: 1 }}>
      <Icon icon={icon} size={isCaption ? 'xs' : 'sm'} tone={tone} />
      <Text variant={variant} tone={tone} {...props} />
    </Row>
  );
}
