import { use, type ReactElement, type RefCallback } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabBarHeightContext } from './tab-bar-height';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Shrinks its content to the space above the keyboard. */
export function KeyboardAvoidingArea(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}

/** The room for a sticky footer and a field's error between the focused field and the keyboard. */
const FOCUSED_FIELD_OFFSET = 112;

/** Scrolls the focused field clear of the keyboard. */
export function KeyboardScrollView(props: ScrollViewProps & { ref?: RefCallback<ScrollView> }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}

/** Stays directly above the keyboard. */
export function KeyboardStickyFooter(props: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(TabBarHeightContext);
  return <KeyboardStickyView offset={{ opened: insets.bottom + tabBarHeight }} {...props} />;
}
