import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { ListRow } from '@/ui/list-row';

export function DownloadRow(): ReactElement {
  return <ListRow icon={Download} title="Download what I wrote first" href="/my-data" />;
}
