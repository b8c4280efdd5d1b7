import type { ReactElement, RefCallback } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

// A browser moves the focused field clear of the keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardAvoidingArea, View as KeyboardStickyFooter } from 'react-native';

/** Takes the focus itself, so that the arrow keys can scroll a page that has no control. */
export function KeyboardScrollView(props: ScrollViewProps & { ref?: RefCallback<ScrollView> }): ReactElement {
  return <ScrollView tabIndex={0} {...props} />;
}
