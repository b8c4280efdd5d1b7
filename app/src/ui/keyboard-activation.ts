import type { Role } from 'react-native';

/** On a phone the operating system activates every role from a hardware keyboard, so no props are needed. */
export const getKeyboardActivationProps: (role: Role, onPress: (() => void) | undefined) => object = () => ({});
