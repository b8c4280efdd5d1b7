/** A phone cannot delay closing the app. */
export const useUnloadWarning: (isEnabled: boolean) => void = () => undefined;
