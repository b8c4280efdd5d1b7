import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Row, Stack } from './layout';
import { Text, TextSlot } from './text';
import { useColors } from './theme';
import { radii, sizes } from './tokens';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  /** Shown at the right of the label. */
  detail?: ReactNode;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label above a control and the hint or error below it. The control sets its own `aria-label`. */
export function Field({
  label,
  hideLabel,
  detail,
  hint,
  error,
  messageId,
  children,
}: FieldProps & { messageId?: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      {!hideLabel && (
        // A button in `detail` overflows this row, and must stay above the control to be pressed.
        <Row gap="md" justify="between" style={{ zIndex: 1 }}>
          <Text variant="overline" tone="muted">
            {label}
          </Text>
          <TextSlot variant="small" tone="muted" tabular>
            {detail}
          </TextSlot>
        </Row>
      )}
      {children}
      {error ? (
        <Text id={messageId} role="alert" aria-live="polite" variant="small" tone="negative">
          {error}
        </Text>
      ) : (
        <TextSlot id={messageId} variant="small" tone="muted">
          {hint}
        </TextSlot>
      )}
    </Stack>
  );
}

type FieldBoxStyle = Pick<
  ViewStyle,
  'minHeight' | 'paddingHorizontal' | 'borderWidth' | 'borderRadius' | 'borderColor' | 'backgroundColor'
>;

/** Returns the outlined box that text, select, date and time fields share. */
export function useFieldBoxStyle(error: string | undefined): FieldBoxStyle {
  const colors = useColors();
  return {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: error ? colors.negative : colors.control,
    backgroundColor: colors.surface,
  };
}
