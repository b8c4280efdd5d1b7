/** On a phone the operating system moves the focus when a screen or a control goes. */
export function FocusRecovery(): null {
  return null;
}
