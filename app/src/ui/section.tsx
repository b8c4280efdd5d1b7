import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Row, Stack } from './layout';
import { Text, TextSlot } from './text';
import { spacing, type SpacingName } from './tokens';

interface SectionProps {
  title: string;
  /** Shown at the right of the title, such as "2 open". */
  detail?: ReactNode;
  /** A text button at the right of the title. */
  action?: ButtonProps;
  gap?: SpacingName;
  children?: ReactNode;
}

export function Section({ title, detail, action, gap = 'md', children }: SectionProps): ReactElement {
  return (
    <Stack gap="sm">
      <Row gap="md" style={styles.header}>
        <Text variant="overline" tone="muted" headingLevel={2} style={styles.title}>
          {title}
        </Text>
        <TextSlot variant="small" tone="muted">
          {detail}
        </TextSlot>
        {action && (
          <Stack style={styles.action}>
            <Button variant="text" compact {...action} />
          </Stack>
        )}
      </Row>
      <Stack gap={gap}>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  title: { flexGrow: 1 },
  // The touch target overflows the header, so that headers with and without an action are equally high.
  action: { marginVertical: -spacing.md },
});
