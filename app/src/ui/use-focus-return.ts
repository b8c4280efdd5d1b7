/** On a phone the operating system restores the focus when an overlay closes. */
export const useFocusReturn: () => void = () => undefined;
