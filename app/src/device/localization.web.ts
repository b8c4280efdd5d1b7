import type { Localization } from './device';

export const localization: Localization = {
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
