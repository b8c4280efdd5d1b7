import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';

export function Divider({ vertical }: { vertical?: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[{ alignSelf: 'stretch', backgroundColor: colors.hairline }, vertical ? { width: 1 } : { height: 1 }]}
    />
  );
}
