import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { contentWidths } from '@/ui/tokens';

const NOTICES = {
  offline: { title: 'Needs connection', message: 'This has not been saved on your device.' },
  unavailable: { title: 'Can’t be shown', message: 'It may have been deleted, or this device can’t open it.' },
};

interface LoadFailureNoticeProps {
  failure: keyof typeof NOTICES;
  onRetry: () => void;
}

export function LoadFailureNotice({ failure, onRetry }: LoadFailureNoticeProps): ReactElement {
  return (
    <Stack padding="xl" style={{ alignSelf: 'center', width: '100%', maxWidth: contentWidths.narrow }}>
      <Notice tone="warning" {...NOTICES[failure]}>
        <Row>
          <Button label="Try again" variant="secondary" compact onPress={onRetry} />
        </Row>
      </Notice>
    </Stack>
  );
}
