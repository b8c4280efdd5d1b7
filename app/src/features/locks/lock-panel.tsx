import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { Stack } from '@/ui/layout';
import { LoadingBoundary } from '@/ui/loading-boundary';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { contentWidths } from '@/ui/tokens';

interface LockPanelProps {
  title: string;
  headingLevel: 1 | 2;
  message: string;
  children?: ReactNode;
}

/** The centred column that both lock screens share. */
export function LockPanel({ title, headingLevel, message, children }: LockPanelProps): ReactElement {
  const colors = useColors();
  return (
    <LoadingBoundary>
      <Stack justify="center" gap="xxl" style={styles.panel}>
        <Stack align="center" gap="xl">
          <Stack padding="sm" radius="pill" style={{ borderWidth: 1, borderColor: colors.accent }}>
            <Stack padding="xl" radius="pill" background="primary">
              <Icon icon={LockKeyhole} size="xl" tone="onPrimary" />
            </Stack>
          </Stack>
          <Stack gap="sm">
            <Text variant="title" headingLevel={headingLevel} align="center">
              {title}
            </Text>
            <Text tone="muted" align="center">
              {message}
            </Text>
          </Stack>
        </Stack>
        {children}
      </Stack>
    </LoadingBoundary>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: contentWidths.narrow },
});
