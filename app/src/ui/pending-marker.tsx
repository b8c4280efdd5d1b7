import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { IconText } from './icon-text';
import { Row, Stack } from './layout';
import { spacing } from './tokens';

/** A connected device gets its confirmation sooner than this, so its rows do not flicker. */
const LABEL_DELAY_MS = 500;

/** The marker alone, for a row that reserves a place for it. */
export function PendingLabel(): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), LABEL_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  if (!isVisible) return null;
  return (
    <Row justify="end" style={{ paddingVertical: spacing.xs }}>
      <IconText icon={Clock} variant="caption" tone="warning">
        Pending
      </IconText>
    </Row>
  );
}

/** Wraps a row, and marks it while the server has not confirmed its last change: `pending={row.pending}`. */
export function PendingMarker({
  pending,
  children,
}: {
  pending: boolean | undefined;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack>
      {children}
      {pending && <PendingLabel />}
    </Stack>
  );
}
