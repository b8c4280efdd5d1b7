import type { TextInputProps } from 'react-native';

/** Returns the props with which Enter sends from a multiline field. A phone's Return key adds a line instead. */
export const getSendKeyProps: (onSend: () => unknown) => Pick<TextInputProps, 'onKeyPress'> = () => ({});
