import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import type { Option } from '@/ui/option';
import { formatZoneName } from './format-meeting-time';

/** Returns every time zone, starting with `preferredTimeZones`. */
export function listTimeZoneOptions(preferredTimeZones: readonly string[]): Option<string>[] {
  const timeZones = new Set([...preferredTimeZones, ...timeZoneNames]);
  return [...timeZones].map((timeZone) => ({
    value: timeZone,
    label: formatZoneName(timeZone),
    description: timeZone.split('/')[0],
  }));
}
