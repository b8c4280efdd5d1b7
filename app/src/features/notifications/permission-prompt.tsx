import type { ReactElement } from 'react';
import { useDeviceValue } from '@/data/use-device-value';
import { useIsSharedComputer } from '@/features/locks/use-is-shared-computer';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row, Stack } from '@/ui/layout';
import { LoadingBoundary } from '@/ui/loading-boundary';
import { Text } from '@/ui/text';
import { useNotificationPermission } from './notifications-context';

const TITLES = { chat: 'Know when someone writes', meetings: 'Get a reminder beforehand' };

interface PermissionPromptProps {
  topic: keyof typeof TITLES;
}

function PromptCard({ topic }: PermissionPromptProps): ReactElement | null {
  const { requestPermission } = useNotificationPermission();
  const [isDismissed, setIsDismissed] = useDeviceValue('notifications/prompt-dismissed', false);
  const isSharedComputer = useIsSharedComputer();
  if (isDismissed || isSharedComputer) return null;
  return (
    <Card gap="md">
      <Stack gap="xs">
        <Text variant="heading">{TITLES[topic]}</Text>
        <Text variant="small" tone="muted">
          Notifications never show names or content.
        </Text>
      </Stack>
      <Row gap="lg" wrap>
        <Button variant="secondary" compact label="Notify me" onPress={requestPermission} />
        <Button variant="text" compact label="No thanks" onPress={() => setIsDismissed(true)} />
      </Row>
    </Card>
  );
}

/** Offers notifications where their use is evident. Declining it shows no system prompt, which iOS allows only once. */
export function PermissionPrompt({ topic }: PermissionPromptProps): ReactElement {
  const { permission } = useNotificationPermission();
  return <LoadingBoundary>{permission === 'undetermined' && <PromptCard topic={topic} />}</LoadingBoundary>;
}
