import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '@/ui/layout';
import { TabBarHeightContext } from '@/ui/tab-bar-height';
import { sizes } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { TabBar } from './tab-bar';

function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isLaptop = useIsLaptop();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const sceneInsets = useMemo(() => (isLaptop ? insets : { ...insets, bottom: 0 }), [insets, isLaptop]);
  // In a browser the navigator only stacks inactive tabs behind the active one, where the Tab key would reach them.
  const isHidden = Platform.OS === 'web' && !isFocused;
  return (
    <SafeAreaInsetsContext value={sceneInsets}>
      <TabBarHeightContext value={isLaptop ? 0 : sizes.tabBar + insets.bottom}>
        <Stack grow style={isHidden && { display: 'none' }}>
          {children}
        </Stack>
      </TabBarHeightContext>
    </SafeAreaInsetsContext>
  );
}

export function TabsLayout(): ReactElement {
  const isLaptop = useIsLaptop();
  return (
    <Tabs
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={({ state }) => !isLaptop && <TabBar routeName={state.routes[state.index]?.name} />}
    />
  );
}
