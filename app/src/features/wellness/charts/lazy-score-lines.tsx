import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useSyncStatus } from '@/data/sync-context';
import { EmptyState } from '@/ui/empty-state';
import { LoadingState } from '@/ui/loading-state';
import type { ScoreLinesProps } from './score-lines';

type ChartModule = { ScoreLines: ComponentType<ScoreLinesProps> } | 'loading' | 'failed';

/**
 * Imports the chart library on demand: a static import that two routes share would put it in the bundle that every web
 * page loads. Unlike `React.lazy`, a failed download leaves the screen usable and is retried on reconnection.
 */
export function LazyScoreLines(props: ScoreLinesProps): ReactElement {
  const [chartModule, setChartModule] = useState<ChartModule>('loading');
  const connection = useSyncStatus((status) => status.connection);

  useEffect(() => {
    import('./score-lines').then(setChartModule, () => setChartModule('failed'));
  }, [connection]);

  if (chartModule === 'loading') return <LoadingState />;
  if (chartModule === 'failed')
    return <EmptyState title="The chart did not load" message="The list below has the same figures." />;
  return <chartModule.ScoreLines {...props} />;
}
