import type { Suggestion } from '@forum/core/features/assistant/organize-update';
import { describeField } from '@forum/core/features/updates/labels';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Columns, Row, Stack } from '@/ui/layout';
import { Pill } from '@/ui/pill';
import { Text } from '@/ui/text';
import type { ColorName } from '@/ui/tokens';

export type SuggestionStatus = 'open' | 'accepted' | 'discarded' | 'outdated';

const STATUS_LABELS = { accepted: 'Accepted', discarded: 'Kept your words', outdated: 'You have edited this since' };

interface SuggestionCardProps {
  suggestion: Suggestion;
  status: SuggestionStatus;
  onAccept: () => void;
  onDiscard: () => void;
  onUndo: () => void;
}

function TextVersion({
  label,
  text,
  background,
}: {
  label: string;
  text: string;
  background: ColorName;
}): ReactElement {
  return (
    <Stack gap="xs" padding="md" radius="control" background={background} style={styles.version}>
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Stack>
  );
}

export function SuggestionCard({ suggestion, status, onAccept, onDiscard, onUndo }: SuggestionCardProps): ReactElement {
  const title = describeField(suggestion.field);
  const isOpen = status === 'open';
  return (
    <Card role="group" aria-label={title} gap="sm">
      <Text variant="heading" headingLevel={3}>
        {title}
      </Text>
      <Columns gap="sm" stackOnPhone>
        {status !== 'accepted' && <TextVersion label="Yours" text={suggestion.originalText} background="background" />}
        {status !== 'discarded' && (
          <TextVersion label="Suggested" text={suggestion.suggestedText} background="primarySoft" />
        )}
      </Columns>
      <Row gap="sm">
        <Row grow>
          {!isOpen && <Pill tone={status === 'accepted' ? 'primary' : 'muted'} label={STATUS_LABELS[status]} />}
        </Row>
        {/* The pressed button becomes Undo, so that it keeps the focus. */}
        {(isOpen || status === 'discarded') && (
          <Button
            compact
            variant="secondary"
            label={isOpen ? 'Discard' : 'Undo'}
            onPress={isOpen ? onDiscard : onUndo}
          />
        )}
        {(isOpen || status === 'accepted') && (
          <Button
            compact
            variant={isOpen ? 'primary' : 'secondary'}
            label={isOpen ? 'Accept' : 'Undo'}
            onPress={isOpen ? onAccept : onUndo}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ version: { flexGrow: 1 } });
