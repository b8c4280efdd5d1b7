import type { SharedUpdate } from '@forum/core/features/updates/tables';
import { formatDate } from '@forum/core/time/format';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useMemberName } from '@/data/use-members';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { LoadingState } from '@/ui/loading-state';
import { PendingLabel } from '@/ui/pending-marker';
import { Screen } from '@/ui/screen';
import { usePrintUpdate } from '../use-print-update';
import { UpdateArticle } from './update-article';
import { useDescribeSharing } from './use-describe-sharing';

interface ReadingScreenProps {
  month: string;
  update: SharedUpdate | undefined;
  isLoading: boolean;
}

export function ReadingScreen({ month, update, isLoading }: ReadingScreenProps): ReactElement {
  const { memberId } = useSync();
  const getMemberName = useMemberName();
  const describeSharing = useDescribeSharing();
  const printUpdate = usePrintUpdate();
  const header = {
    overline: formatDate(month, 'monthYear'),
    documentTitle: 'Monthly update',
    back: { label: 'Forum updates', href: `/updates/${month}` },
  };

  if (!update) {
    const message = 'It has not been shared for this month, or its author has made it private again.';
    return (
      <Screen {...header} title="Monthly update">
        {isLoading ? <LoadingState /> : <EmptyState icon={NotebookPen} title="No update to read" message={message} />}
      </Screen>
    );
  }

  const isAuthor = update.memberId === memberId;
  const authorActions = (
    <>
      <IconButton label="Print" icon={Printer} onPress={() => printUpdate(month, update.content)} />
      <Button variant="text" label="Edit" href={`/updates?month=${month}`} linkMode="dismissTo" />
    </>
  );
  return (
    <Screen
      {...header}
      title={getMemberName(update.memberId)}
      subtitle={describeSharing(update)}
      status={update.pending && <PendingLabel />}
      actions={isAuthor && authorActions}
    >
      {/* A parked copy outlives unsharing, so only the author can make one. */}
      <UpdateArticle content={update.content} canPark={isAuthor} />
    </Screen>
  );
}
