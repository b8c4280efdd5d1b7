// A browser moves the focused field clear of the keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingArea,
  ScrollView as KeyboardScrollView,
  View as KeyboardStickyFooter,
} from 'react-native';
