import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import { Stack } from '@/ui/layout';
import { useColors } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { HighlightedMinutes } from './highlighted-minutes';
import { MentionSuggestions } from './mention-suggestions';
import type { MinutesEditor } from './use-minutes-editor';
import { useMinutesInputProps } from './use-minutes-input-props';

/** A stroke looks bold without changing the width of any glyph. */
const EMPHASIS_STYLE = { WebkitTextStrokeWidth: 0.4 } as TextStyle;

/** A textarea cannot format its text, so its text is transparent and a highlighted copy lies behind it. */
export function MinutesInput({ editor }: { editor: MinutesEditor }): ReactElement {
  const { body, completions } = editor;
  const { style, ...inputProps } = useMinutesInputProps(editor);
  const colors = useColors();
  const hasPopover = useIsLaptop() && completions.length > 0;
  const [activeMemberId, setActiveMemberId] = useState<string>();
  const activeIndex = Math.max(
    0,
    completions.findIndex(({ member }) => member.id === activeMemberId),
  );

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    const activeCompletion = completions[activeIndex];
    if (!hasPopover || !activeCompletion || isComposing) return setActiveMemberId(undefined);
    if (key === 'Enter' || key === 'Tab') editor.acceptCompletion(activeCompletion);
    else if (key === 'ArrowDown') setActiveMemberId(completions.at(activeIndex + 1)?.member.id);
    else if (key === 'ArrowUp') setActiveMemberId(completions.at(activeIndex - 1)?.member.id);
    else if (key === 'Escape') editor.dismissCompletions();
    else return;
    event.preventDefault();
  }

  return (
    <View style={styles.container}>
      <Text aria-hidden style={style}>
        <HighlightedMinutes body={body} emphasisStyle={EMPHASIS_STYLE} />
        {'\n '}
      </Text>
      <TextInput
        {...inputProps}
        value={body}
        onKeyPress={handleKeyPress}
        style={[style, StyleSheet.absoluteFill, styles.transparent, { caretColor: colors.text } as TextStyle]}
      />
      {hasPopover && (
        <View style={styles.popoverLayer}>
          {/* The invisible text before the caret pushes the popover below the caret's line. */}
          <Text aria-hidden style={[style, styles.spacer]}>
            {body.slice(0, editor.caretIndex)}
          </Text>
          <Stack
            background="card"
            radius="control"
            paddingX="sm"
            style={[styles.popover, { borderColor: colors.hairline }]}
          >
            <MentionSuggestions editor={editor} activeIndex={activeIndex} />
          </Stack>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { zIndex: 1 },
  transparent: { color: 'transparent', backgroundColor: 'transparent', overflow: 'hidden' },
  popoverLayer: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'box-none' },
  spacer: { minHeight: 0, paddingBottom: spacing.xs, opacity: 0, pointerEvents: 'none' },
  popover: { alignSelf: 'flex-start', marginHorizontal: spacing.md, paddingVertical: spacing.xs, borderWidth: 1 },
});
