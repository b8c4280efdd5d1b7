import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useColors } from './theme';

/** Shows a switch's state. The row around it takes the presses. */
export function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={value}
        thumbColor={colors.surface}
        trackColor={{ true: colors.primary, false: colors.control }}
        ios_backgroundColor={colors.control}
      />
    </View>
  );
}
