import { chunk } from 'es-toolkit/array/chunk';
import type { ReactElement } from 'react';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

const GROUPS_PER_LINE = 3;

/** Shows a formatted code large enough to read out or copy by hand. */
export function CodeDisplay({ code }: { code: string }): ReactElement {
  const lines = chunk(code.split('-'), GROUPS_PER_LINE).map((groups) => groups.join('-'));
  return (
    <Stack background="sunken" radius="control" padding="xl">
      <Text variant="title" align="center" selectable>
        {lines.join('\n')}
      </Text>
    </Stack>
  );
}
