import { parse } from 'chrono-node/en';
import { getPlainDate } from '../../../time/plain-date';

const DEADLINE_PREFIX_PATTERN = /\b(?:by|due|before|until)(?: on| by| the)?:?\s*$/i;

/** `3/4` is in March in one country and in April in another. */
const AMBIGUOUS_DATE_PATTERN = /^(?:0?\d|1[0-2])[/.-](?:0?\d|1[0-2])\b/;

/**
 * Returns the deadline that `text` names in words ("by 12 February", "due Friday"), counted from `meetingDate`, or
 * `null`. It imports a large parser: keep this module out of Home's bundle.
 */
export function findDueDate(text: string, meetingDate: string): string | null {
  // The parser works in the host's time zone; local noon is on `meetingDate` in every zone.
  const deadline = parse(text, new Date(`${meetingDate}T12:00:00`), { forwardDate: true }).find(
    (result) =>
      DEADLINE_PREFIX_PATTERN.test(text.slice(0, result.index)) &&
      !AMBIGUOUS_DATE_PATTERN.test(result.text) &&
      (result.start.isCertain('day') || result.start.isCertain('weekday')),
  );
  if (!deadline) return null;
  const date = deadline.date();
  return getPlainDate(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()), 'UTC');
}
