import type { Clipboard } from './device';

export const clipboard: Clipboard = {
  copyText: (text) => navigator.clipboard.writeText(text),
};
