import { sortBy } from 'es-toolkit/array/sortBy';
import { formatDate } from '../../time/format';
import type { SectionExporter } from '../my-data/data-export';
import { describeScores } from './scores';
import { checkIns } from './tables';

export const exportCheckIns: SectionExporter = async (sync) => ({
  title: 'Check-ins',
  entries: sortBy(await sync.listRows(checkIns), ['date']).map(({ date, entry: { scores, note } }) =>
    [formatDate(date, 'full'), describeScores(scores), note].join('\n').trimEnd(),
  ),
});
