import type { Localization } from '@/device/device';

export function createTestLocalization(locale = 'en-US', timeZone = 'America/New_York'): Localization {
  return { getLocale: () => locale, getTimeZone: () => timeZone };
}
