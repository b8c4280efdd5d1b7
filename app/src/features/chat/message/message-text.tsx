import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { LinkedText } from './linked-text';

export function MessageText({ body, isEdited }: { body: string; isEdited?: boolean }): ReactElement {
  // On a phone, a long press opens the message's menu instead of selecting a word.
  const isSelectable = useIsLaptop();
  return (
    <Text style={[styles.text, { userSelect: isSelectable ? 'text' : 'none' }]}>
      <LinkedText text={body} />
      {isEdited && (
        <Text variant="caption" tone="muted">
          {'  edited'}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.md + spacing.xxs, paddingVertical: spacing.sm + spacing.xxs },
});
