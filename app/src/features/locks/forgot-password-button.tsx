import { requestPasswordResetCode } from '@forum/core/features/recovery/password-operations';
import { useState, type ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { useAction } from '@/data/use-action';
import { ResetPasswordSheet } from '@/features/recovery/password-sheets';
import { Button } from '@/ui/button';

/** Sets a new password while this device still holds the account key, which signing out would erase. */
export function ForgotPasswordButton({ onPasswordReset }: { onPasswordReset: () => void }): ReactElement {
  const { session } = useClient();
  const [hasCode, setHasCode] = useState(false);
  const codeRequest = useAction(async () => {
    await requestPasswordResetCode(session);
    setHasCode(true);
  });
  return (
    <>
      <Button variant="text" label="Forgot your password?" busy={codeRequest.isBusy} onPress={codeRequest.run} />
      {hasCode && <ResetPasswordSheet onClose={() => setHasCode(false)} onDone={onPasswordReset} />}
    </>
  );
}
