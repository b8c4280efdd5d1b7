import type { Route, RouteInput, RouteResponse } from '@forum/core/http/route';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '@/device/device-context';
import { useClient } from './client-context';
import { useDescribeError, type Failure } from './failure';

export interface RouteQuery<Data> {
  /** The last response. It stays after a failed refresh. */
  data: Data | undefined;
  failure: Failure | null;
  /** Never rejects. */
  refresh: () => Promise<void>;
}

/** Calls a route that takes no input: when the screen gains focus, the app resumes or the device comes online. */
export function useRouteQuery<R extends Route>(route: R): RouteQuery<RouteResponse<R>> {
  const { api } = useClient();
  const { network } = useDevice();
  const describeError = useDescribeError();
  const [state, setState] = useState<Omit<RouteQuery<RouteResponse<R>>, 'refresh'>>({ data: undefined, failure: null });
  const requestCount = useRef(0);

  const refresh = useCallback(async () => {
    const requestNumber = ++requestCount.current;
    const outcome = await api.call(route, {} as RouteInput<R>).then(
      (data) => ({ data, failure: null }),
      (error: unknown) => ({ failure: describeError(error) }),
    );
    if (requestNumber === requestCount.current) setState((previous) => ({ ...previous, ...outcome }));
  }, [api, describeError, route]);

  useFocusEffect(
    useCallback(() => {
      void refresh();
      const unsubscribe = network.subscribeToConnectivity((isOnline) => void (isOnline && refresh()));
      const subscription = AppState.addEventListener('change', (status) => void (status === 'active' && refresh()));
      return () => {
        unsubscribe();
        subscription.remove();
      };
    }, [network, refresh]),
  );

  return { ...state, refresh };
}
