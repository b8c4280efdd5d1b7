import type { ReactElement } from 'react';
import { useDeviceValue } from '@/data/use-device-value';
import { useIsSharedComputer } from '@/features/locks/use-is-shared-computer';
import { LoadingBoundary } from '@/ui/loading-boundary';
import { PromptCard } from '@/ui/prompt-card';
import { useNotificationPermission } from './notifications-context';

const TITLES = { chat: 'Know when someone writes', meetings: 'Get a reminder beforehand' };

interface PermissionPromptProps {
  topic: keyof typeof TITLES;
}

function PermissionOffer({ topic }: PermissionPromptProps): ReactElement | null {
  const { requestPermission } = useNotificationPermission();
  const [isDismissed, setIsDismissed] = useDeviceValue('notifications/prompt-dismissed', false);
  const isSharedComputer = useIsSharedComputer();
  if (isDismissed || isSharedComputer) return null;
  return (
    <PromptCard
      title={TITLES[topic]}
      message="Notifications never show names or content."
      action={{ label: 'Notify me', onPress: requestPermission }}
      dismissal={{ label: 'No thanks', onPress: () => setIsDismissed(true) }}
    />
  );
}

/** Offers notifications where their use is evident. Declining it shows no system prompt, which iOS allows only once. */
export function PermissionPrompt({ topic }: PermissionPromptProps): ReactElement {
  const { permission } = useNotificationPermission();
  return <LoadingBoundary>{permission === 'undetermined' && <PermissionOffer topic={topic} />}</LoadingBoundary>;
}
