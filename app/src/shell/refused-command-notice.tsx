import type { ReactElement } from 'react';
import { useInlineRefusalIds } from '@/data/inline-refusals';
import { useSync, useSyncStatus } from '@/data/sync-context';
import { useAction } from '@/data/use-action';
import { useCopyText } from '@/data/use-copy-text';
import { Button } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

/** Shows the oldest queued command that the server refused, with its text, until the member dismisses it. */
export function RefusedCommandNotice(): ReactElement | null {
  const sync = useSync();
  const refusedCommands = useSyncStatus((status) => status.refusedCommands);
  const inlineIds = useInlineRefusalIds();
  const [command, ...laterCommands] = refusedCommands.filter(({ id }) => !inlineIds.includes(id));
  const copyText = useCopyText();
  const dismissal = useAction((commandId: string) => sync.dismissRefusedCommand(commandId));
  if (!command) return null;

  const text = command.texts.filter(Boolean).join('\n');
  return (
    <Stack paddingX="xl" paddingY="sm">
      <Notice tone="negative" title="Not allowed" message={command.reason}>
        {text !== '' && (
          <Text variant="small" tone="muted" numberOfLines={3} selectable>
            {text}
          </Text>
        )}
        <Row gap="xl">
          {text !== '' && <Button variant="text" compact label="Copy" onPress={() => copyText(text)} />}
          <Button variant="text" compact label="Dismiss" onPress={() => dismissal.run(command.id)} />
          {laterCommands.length > 0 && (
            <Text variant="small" tone="muted" align="right" grow>
              {laterCommands.length} more
            </Text>
          )}
        </Row>
      </Notice>
    </Stack>
  );
}
