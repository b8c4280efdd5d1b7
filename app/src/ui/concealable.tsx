import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/** Fills its parent. While `concealed`, `children` keep their state and layout but cannot be seen, read or focused. */
export function Concealable({ concealed, children }: { concealed: boolean; children: ReactNode }): ReactElement {
  const webProps = Platform.OS === 'web' && { inert: concealed };
  return (
    <View
      collapsable={false}
      aria-hidden={concealed}
      style={[styles.fill, concealed && styles.concealed]}
      {...webProps}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  concealed: {
    opacity: 0,
    pointerEvents: 'none',
    ...Platform.select({ web: { visibility: 'hidden' } as ViewStyle }),
  },
});
