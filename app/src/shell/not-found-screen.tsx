import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { EmptyState } from '@/ui/empty-state';
import { Stack } from '@/ui/layout';
import { useDocumentTitle } from '@/ui/use-document-title';

export function NotFoundScreen(): ReactElement {
  useDocumentTitle('Page not found');
  return (
    <Stack role="main" grow justify="center" background="background">
      <EmptyState
        icon={Compass}
        title="Page not found"
        headingLevel={1}
        message="The link may be incomplete or out of date."
        action={{ label: 'Go to Home', href: '/', linkMode: 'replace' }}
      />
    </Stack>
  );
}
