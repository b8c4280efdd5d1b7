import { chunk } from 'es-toolkit/array/chunk';
import type { ReactElement } from 'react';
import { Stack } from './layout';
import { Text } from './text';

const GROUPS_PER_LINE = 3;

/** Shows a formatted code large enough to read out or copy by hand. */
export function CodeDisplay({ code }: { code: string }): ReactElement {
  const lines = chunk(code.split('-'), GROUPS_PER_LINE).map((groups) => groups.join('-'));
  return (
    <Stack background="sunken" radius="control" paddingX="sm" paddingY="lg">
      <Text variant="title" weight="medium" align="center" selectable style={{ letterSpacing: 1 }}>
        {lines.join('\n')}
      </Text>
    </Stack>
  );
}
