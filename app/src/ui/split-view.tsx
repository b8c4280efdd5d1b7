import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { Divider } from './divider';
import { Row, Stack } from './layout';
import { LoadingBoundary } from './loading-boundary';
import { LoadingState } from './loading-state';
import { ColorsContext, useColors } from './theme';
import { sizes } from './tokens';
import { useIsLaptop } from './use-is-laptop';

interface Pane {
  kind: 'single' | 'list' | 'detail';
  /** Whether the pane holds the screen that the URL names. */
  isPrimary: boolean;
}

const SINGLE_PANE: Pane = { kind: 'single', isPrimary: true };
const PaneContext = createContext(SINGLE_PANE);

export function usePane(): Pane {
  return use(PaneContext);
}

interface SplitViewProps {
  /** `null` gives the detail the whole width. */
  list: ReactNode;
  detail: ReactNode;
  /** The pane that the URL names. A phone shows only this one. */
  primary: 'list' | 'detail';
}

/** A list beside its detail on a laptop. Each pane usually holds a `Screen`. */
export function SplitView({ list, detail, primary }: SplitViewProps): ReactElement {
  const colors = useColors();
  const isLaptop = useIsLaptop();
  const detailColors = useMemo(
    () => (isLaptop ? { ...colors, background: colors.surface, card: colors.background } : colors),
    [colors, isLaptop],
  );

  function renderPane(kind: 'list' | 'detail', content: ReactNode): ReactElement | null {
    if (!isLaptop && kind !== primary) return null;
    return (
      <PaneContext value={isLaptop ? { kind, isPrimary: kind === primary } : SINGLE_PANE}>
        <Stack
          justify="center"
          background="background"
          style={isLaptop && kind === 'list' ? { width: sizes.listPane } : { flex: 1 }}
        >
          <LoadingBoundary fallback={<LoadingState />}>{content}</LoadingBoundary>
        </Stack>
      </PaneContext>
    );
  }

  return (
    <Row grow align="stretch">
      {list !== null && renderPane('list', list)}
      {list !== null && isLaptop && <Divider vertical />}
      <ColorsContext value={detailColors}>{renderPane('detail', detail)}</ColorsContext>
    </Row>
  );
}
