import type { ReactElement } from 'react';
import { Row, Stack } from '@/ui/layout';
import { spacing, type SpacingName } from '@/ui/tokens';

interface TileRowProps {
  columnCount: number;
  gap: SpacingName;
  children: ReactElement[];
}

/** One row of a grid. A short row keeps the column width of a full one. */
export function TileRow({ columnCount, gap, children }: TileRowProps): ReactElement {
  return (
    <Row gap={gap} align="start" style={{ paddingBottom: spacing[gap] }}>
      {Array.from({ length: columnCount }, (_, index) => (
        <Stack key={index} grow>
          {children[index]}
        </Stack>
      ))}
    </Row>
  );
}
