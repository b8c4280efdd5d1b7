import type { ReactElement } from 'react';
import { Row, Stack } from './layout';
import { spacing, type ColorName } from './tokens';

interface ProgressBarProps {
  /** The bar's name for screen readers. */
  label: string;
  /** From 0 to 1. */
  value: number;
  color?: ColorName;
}

export function ProgressBar({ label, value, color = 'primary' }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      radius="pill"
      background="hairline"
    >
      <Stack radius="pill" background={color} style={{ flex: percent, height: spacing.xs }} />
      <Stack style={{ flex: 100 - percent }} />
    </Row>
  );
}
