import type { TextInputProps } from 'react-native';

/** Safari ends a composition before it reports the Enter that confirmed it, and marks that event only with this code. */
const INPUT_METHOD_KEY_CODE = 229;

interface KeyDown {
  key: string;
  keyCode: number;
  shiftKey: boolean;
  isComposing: boolean;
}

function isSendKey({ key, keyCode, shiftKey, isComposing }: KeyDown): boolean {
  const hasOnScreenKeyboard = matchMedia('(pointer: coarse)').matches;
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== INPUT_METHOD_KEY_CODE && !hasOnScreenKeyboard;
}

/** Enter sends and Shift+Enter adds a line. On a touch screen, Enter adds a line. */
export function getSendKeyProps(onSend: () => unknown): Pick<TextInputProps, 'onKeyPress'> {
  return {
    onKeyPress(event) {
      if (!isSendKey(event.nativeEvent as KeyDown)) return;
      event.preventDefault();
      onSend();
    },
  };
}
