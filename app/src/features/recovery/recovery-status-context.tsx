import { recoveryStatusRoute } from '@forum/core/features/recovery/routes';
import type { RouteResponse } from '@forum/core/http/route';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { useRouteQuery, type RouteQuery } from '@/data/use-route-query';
import { useRequiredContext } from '@/ui/use-required-context';

type RecoveryStatusQuery = RouteQuery<RouteResponse<typeof recoveryStatusRoute>>;

const RecoveryStatusContext = createContext<RecoveryStatusQuery | null>(null);

/** Holds the query, so that its updates render the notices that use it and not the rest of `children`. */
export function RecoveryStatusProvider({ children }: { children: ReactNode }): ReactElement {
  return <RecoveryStatusContext value={useRouteQuery(recoveryStatusRoute)}>{children}</RecoveryStatusContext>;
}

export function useRecoveryStatus(): RecoveryStatusQuery {
  return useRequiredContext(RecoveryStatusContext, 'RecoveryStatusProvider');
}
