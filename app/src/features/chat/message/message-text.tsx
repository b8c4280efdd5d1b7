import { splitLinks } from '@forum/core/features/chat/links';
import { Link } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';

/** A message's text with its links. Nothing is fetched until a link is pressed. */
export function MessageText({ body, isEdited }: { body: string; isEdited?: boolean }): ReactElement {
  // On a phone, a long press opens the message's menu instead of selecting a word.
  const isSelectable = useIsLaptop();
  return (
    <Text style={[styles.text, { userSelect: isSelectable ? 'text' : 'none' }]}>
      {splitLinks(body).map(({ text, url }, index) =>
        url === undefined ? (
          text
        ) : (
          <Link key={index} href={url} target="_blank" rel="noopener noreferrer" style={styles.link}>
            {text}
          </Link>
        ),
      )}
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
  link: { textDecorationLine: 'underline' },
});
