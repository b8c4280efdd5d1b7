import { requestPasswordResetCode } from '@forum/core/features/recovery/password-operations';
import { recoveryStatusRoute } from '@forum/core/features/recovery/routes';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { QueryContent } from '@/data/query-content';
import { useAction } from '@/data/use-action';
import { useRouteQuery } from '@/data/use-route-query';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { useToast } from '@/ui/toast';
import { ChangePasswordSheet, FormerSecretSheet, ResetPasswordSheet } from './password-sheets';
import { RecoveryCodeSection } from './recovery-code-section';

const SHEETS = { change: ChangePasswordSheet, reset: ResetPasswordSheet, formerSecret: FormerSecretSheet };

export function RecoveryScreen(): ReactElement {
  const { session } = useClient();
  const showToast = useToast();
  const query = useRouteQuery(recoveryStatusRoute);
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];
  const reset = useAction(async () => {
    await requestPasswordResetCode(session);
    setSheetName('reset');
  });

  function handleDone(message: string): void {
    setSheetName(null);
    showToast(message);
    void query.refresh();
  }

  return (
    <Screen title="Password and recovery" back={{ label: 'More', href: '/more' }}>
      <QueryContent query={query}>
        {({ hasRecoveryCode, hasFormerKeys }) => (
          <>
            <Section title="Password">
              <Group>
                <ListRow
                  icon={KeyRound}
                  title="Change password"
                  subtitle="You need your current one."
                  chevron
                  onPress={() => setSheetName('change')}
                />
                <ListRow
                  icon={Mail}
                  title="I forgot my password"
                  subtitle="Set a new one with an email code."
                  chevron
                  disabled={reset.isBusy}
                  onPress={reset.run}
                />
                {hasFormerKeys && (
                  <ListRow
                    icon={ArchiveRestore}
                    title="I found my old password"
                    subtitle="Or an old recovery code. It reopens your private history."
                    chevron
                    onPress={() => setSheetName('formerSecret')}
                  />
                )}
              </Group>
            </Section>
            <RecoveryCodeSection hasRecoveryCode={hasRecoveryCode} onCreated={query.refresh} />
          </>
        )}
      </QueryContent>
      {OpenSheet && <OpenSheet onClose={() => setSheetName(null)} onDone={handleDone} />}
    </Screen>
  );
}
