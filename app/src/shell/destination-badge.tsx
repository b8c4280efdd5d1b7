import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { LoadingBoundary } from '@/ui/loading-boundary';
import type { Destination } from './destinations';

export function DestinationBadge({
  destination: { Badge },
  style,
}: {
  destination: Destination;
  style?: ViewProps['style'];
}): ReactElement | null {
  if (!Badge) return null;
  return (
    <View style={style}>
      <LoadingBoundary>
        <Badge />
      </LoadingBoundary>
    </View>
  );
}
