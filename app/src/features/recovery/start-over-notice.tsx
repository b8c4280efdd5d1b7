import { cancelStartOverRoute } from '@forum/core/features/recovery/routes';
import { formatDate } from '@forum/core/time/format';
import { getPlainDate } from '@forum/core/time/plain-date';
import type { ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { useAction } from '@/data/use-action';
import { useTimeZone } from '@/data/use-now';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';

interface StartOverNoticeProps {
  startOverAt: string;
  message: string;
  onCancelled: () => Promise<void>;
}

export function StartOverNotice({ startOverAt, message, onCancelled }: StartOverNoticeProps): ReactElement {
  const { api } = useClient();
  const date = formatDate(getPlainDate(startOverAt, useTimeZone()), 'long');
  const cancellation = useAction(async () => {
    await api.call(cancelStartOverRoute, {});
    await onCancelled();
  });
  return (
    <Notice tone="warning" title={`You leave the forum on ${date}`} message={message}>
      <Row>
        <Button
          variant="text"
          compact
          label="Cancel the request"
          busy={cancellation.isBusy}
          onPress={cancellation.run}
        />
      </Row>
    </Notice>
  );
}
