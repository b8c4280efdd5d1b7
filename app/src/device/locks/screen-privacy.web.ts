import { asyncNoop } from 'es-toolkit/function/asyncNoop';
import type { ScreenPrivacy } from './lock-parts';

export const screenPrivacy: ScreenPrivacy = {
  hideFromAppSwitcher: asyncNoop,
  blockCapture: asyncNoop,
  allowCapture: asyncNoop,
};
