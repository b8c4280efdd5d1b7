import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { EmptyState } from '@/ui/empty-state';
import { LoadingState } from '@/ui/loading-state';
import type { RouteQuery } from './use-route-query';

interface QueryContentProps<Data> {
  query: RouteQuery<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders `children` once `query` has a response, and its loading or failure state until then. */
export function QueryContent<Data>({
  query: { data, failure, refresh },
  children,
}: QueryContentProps<Data>): ReactNode {
  if (data !== undefined) return children(data);
  if (!failure) return <LoadingState />;
  return (
    <EmptyState icon={CloudOff} {...failure} action={{ label: 'Try again', variant: 'secondary', onPress: refresh }} />
  );
}
