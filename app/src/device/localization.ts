import { getCalendars, getLocales } from 'expo-localization';
import type { Localization } from './device';

export const localization: Localization = {
  getLocale: () => getLocales()[0].languageTag,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
